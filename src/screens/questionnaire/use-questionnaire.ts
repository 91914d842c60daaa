import { router } from 'expo-router';
import { useState } from 'react';

import type { Answers } from '@/analysis/module';
import { ABC_ITEM_COUNT, ABC_MIN_ANSWER_COUNT, abcModule } from '@/analysis/modules/abc';
import { createSampleTable } from '@/analysis/samples';
import { askConfirmation } from '@/hooks/ask-confirmation';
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
    const [{ itemIndices, position }, setPass] = useState({
        itemIndices: ALL_ITEM_INDICES,
        position: 0,
    });
    const itemIndex = itemIndices[position];
    const isLastItem = position === itemIndices.length - 1;

    const liftGuard = useLeaveGuard(true, () =>
        askConfirmation(dialogs, t('questionnaire.confirmLeave', { returnObjects: true })),
    );

    async function offerSkippedItems(finalAnswers: Answers): Promise<boolean> {
        const skippedIndices = ALL_ITEM_INDICES.filter((index) => finalAnswers[index] === null);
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
            setPass({ itemIndices: skippedIndices, position: 0 });
        }
        return choice === 'review';
    }

    const save = useAction(
        async (services, finalAnswers: Answers) => {
            const { id, startedAt, atS } = start;
            const endS = Math.round(getMonotonicTimeS() - atS);
            const capture = {
                params: {},
                samples: createSampleTable(0),
                answers: finalAnswers,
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
        },
        {
            isFinal: true,
            onSuccess: () => {
                liftGuard();
                router.replace(`/results/${start.id}`);
            },
        },
    );

    const finish = useAction(async (_, finalAnswers: Answers) => {
        if (!(await offerSkippedItems(finalAnswers))) {
            save.run(finalAnswers);
        }
    });

    const replaceAnswer = (value: number | null) =>
        answers.map((answer, index) => (index === itemIndex ? value : answer));

    function advance(nextAnswers: Answers) {
        setAnswers(nextAnswers);
        if (isLastItem) {
            finish.run(nextAnswers);
        } else {
            setPass({ itemIndices, position: position + 1 });
        }
    }

    return {
        itemIndex,
        isLastItem,
        value: answers[itemIndex],
        isSaving: save.isRunning,
        setValue: (value: number) => setAnswers(replaceAnswer(value)),
        goNext: () => advance(answers),
        skipItem: () => advance(replaceAnswer(null)),
        goPrevious:
            position > 0 ? () => setPass({ itemIndices, position: position - 1 }) : undefined,
    };
}
