import { router } from 'expo-router';
import { useState } from 'react';

import type { Answers } from '@/analysis/module';
import { ABC_ITEM_COUNT, ABC_MIN_ANSWER_COUNT, abcModule } from '@/analysis/modules/abc';
import { createSampleTable } from '@/analysis/samples';
import { findAssessment } from '@/crud/assessments';
import { askConfirmation } from '@/hooks/ask-confirmation';
import { getResultPath } from '@/hooks/navigation';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { evaluateDraft } from '@/recording/evaluate-draft';
import { getMonotonicTimeS } from '@/recording/sample-collector';
import { saveAssessment } from '@/recording/save-assessment';
import { createId } from '@/services/ids';

const ALL_ITEM_INDICES = Array.from({ length: ABC_ITEM_COUNT }, (_, index) => index);

export function useQuestionnaire(subjectId: string) {
    const { dialogs } = useServices();
    const [start] = useState(() => ({
        id: createId(),
        startedAt: new Date().toISOString(),
        atS: getMonotonicTimeS(),
    }));
    const [answers, setAnswers] = useState<Answers>(() => ALL_ITEM_INDICES.map(() => null));
    // The items that Next steps through: all of them, or on a second pass the skipped ones.
    const [itemIndices, setItemIndices] = useState(ALL_ITEM_INDICES);
    const [itemIndex, setItemIndex] = useState(0);
    const nextIndex = itemIndices.find((index) => index > itemIndex);

    const disableGuard = useLeaveGuard(true, () =>
        askConfirmation(dialogs, t('questionnaire.confirmLeave', { returnObjects: true })),
    );

    /** Returns to the skipped items, and says so, if too few are answered and the subject agrees. */
    async function offerSkippedItems(): Promise<boolean> {
        const skippedIndices = ALL_ITEM_INDICES.filter((index) => answers[index] === null);
        const answeredCount = ABC_ITEM_COUNT - skippedIndices.length;
        if (answeredCount >= ABC_MIN_ANSWER_COUNT) {
            return false;
        }
        const choice = await dialogs.showDialog({
            title: t('questionnaire.tooFewAnswers.title'),
            message: t('questionnaire.tooFewAnswers.message', {
                answeredCount,
                minimum: ABC_MIN_ANSWER_COUNT,
            }),
            actions: [
                { id: 'finish', label: t('questionnaire.tooFewAnswers.finish') },
                { id: 'review', label: t('questionnaire.tooFewAnswers.review'), style: 'cancel' },
            ],
        });
        if (choice === 'review') {
            setItemIndices(skippedIndices);
            setItemIndex(skippedIndices[0]);
        }
        return choice === 'review';
    }

    const save = useAction(async (services) => {
        // A tap during the transition to the Result must not save a second time.
        if (findAssessment(services.database, start.id) || (await offerSkippedItems())) {
            return;
        }
        const { id, startedAt, atS } = start;
        const endS = Math.round(getMonotonicTimeS() - atS);
        const capture = {
            params: {},
            samples: createSampleTable(0),
            answers,
            startS: 0,
            endS,
            endReason: 'operator' as const,
        };
        const draft = {
            id,
            subjectId,
            moduleId: abcModule.id,
            startedAt,
            sequenceId: null,
            capture,
        };
        await saveAssessment(services, await evaluateDraft(services.database, draft));
        disableGuard();
        router.replace(getResultPath(id));
    });

    return {
        itemIndex,
        isLastItem: nextIndex === undefined,
        value: answers[itemIndex],

        setValue: (value: number | null) =>
            setAnswers(answers.map((answer, index) => (index === itemIndex ? value : answer))),
        goNext: () => (nextIndex === undefined ? save.run() : setItemIndex(nextIndex)),
        goPrevious: itemIndex > 0 ? () => setItemIndex(itemIndex - 1) : undefined,
    };
}
