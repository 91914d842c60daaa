import { askConfirmation } from '@/hooks/ask-confirmation';
import { t } from '@/locale';
import type { Draft } from '@/recording/drafts';
import type { EvaluatedDraft } from '@/recording/evaluate-draft';
import type { Dialogs } from '@/services/types';

import { MODULE_VIEWS } from '../modules';

/** Whether the operator says that a test they stopped by hand was not completed. */
export async function confirmNotCompleted(
    dialogs: Dialogs,
    { moduleId, capture }: Draft,
): Promise<boolean> {
    if (!MODULE_VIEWS[moduleId].recording?.endsSeated || capture.endReason !== 'operator') {
        return false;
    }
    const choice = await dialogs.showDialog({
        title: t('review.completionQuestion.title'),
        message: t('review.completionQuestion.message'),
        actions: [
            { id: 'notCompleted', label: t('recording.notCompleted') },
            { id: 'completed', label: t('review.completionQuestion.completed') },
        ],
    });
    return choice === 'notCompleted';
}

/** Whether the operator says that an implausible result came from a mistaken press of Stop. */
export async function confirmMistakenStop(
    dialogs: Dialogs,
    { moduleId, evaluation }: EvaluatedDraft,
): Promise<boolean> {
    const message = MODULE_VIEWS[moduleId].recording?.getStopWarning?.(evaluation.results);
    return message
        ? askConfirmation(dialogs, {
              ...t('review.earlyStopQuestion', { returnObjects: true }),
              message,
          })
        : false;
}

/** Keeping for later is offered only when the draft is on disk. */
export function promptLeaveAction(dialogs: Dialogs, isStored: boolean) {
    const keepAction = { id: 'keep', label: t('review.leaveQuestion.keep') } as const;
    return dialogs.showDialog({
        title: t('review.leaveQuestion.title'),
        message: t(isStored ? 'review.leaveQuestion.message' : 'review.confirmDiscard.message'),
        actions: [
            { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
            { id: 'discard', label: t('common.discard'), style: 'destructive' },
            ...(isStored ? [keepAction] : []),
        ],
    });
}
