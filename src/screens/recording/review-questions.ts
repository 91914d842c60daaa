import { askConfirmation } from '@/hooks/ask-confirmation';
import { t } from '@/locale';
import type { Draft } from '@/recording/drafts';
import type { EvaluatedDraft } from '@/recording/evaluate-draft';
import type { Dialogs } from '@/services/types';

import { MODULE_VIEWS } from '../modules';

/** After a test that normally ends itself was stopped by hand. Null means discard. */
export async function askCompletion(dialogs: Dialogs, draft: Draft): Promise<Draft | null> {
    const isSelfEnding = MODULE_VIEWS[draft.moduleId].recording?.stopControl === 'slider';
    if (!isSelfEnding || draft.capture.endReason !== 'operator') {
        return draft;
    }
    const endReason = await dialogs.showDialog({
        title: t('review.completionQuestion.title'),
        message: t('review.completionQuestion.message'),
        actions: [
            { id: 'discard', label: t('common.discard'), style: 'destructive' },
            { id: 'notCompleted', label: t('recording.notCompleted') },
            { id: 'operator', label: t('review.completionQuestion.completed') },
        ],
    });
    return endReason === 'discard' ? null : { ...draft, capture: { ...draft.capture, endReason } };
}

/** Whether the operator says that an implausible result came from a mistaken press of Stop. */
export async function askMistakenStop(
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
export function askLeave(dialogs: Dialogs, isStored: boolean) {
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
