import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { CancelledError } from '@/analysis/computation';
import type { FailureReason } from '@/analysis/outcome';
import { goBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useServices } from '@/hooks/use-services';
import { invalidateStoredQueries } from '@/hooks/use-stored-query';
import { removeDraft, writeDraft } from '@/recording/drafts';
import type { Draft } from '@/recording/drafts';
import { evaluateDraft } from '@/recording/evaluate-draft';
import type { EvaluatedDraft } from '@/recording/evaluate-draft';
import { saveAssessment } from '@/recording/save-assessment';

import { askCompletion, askLeave, askMistakenStop } from './review-questions';

type ReviewState =
    | { step: 'storing' }
    | { step: 'computing'; progress: number }
    | { step: 'paused'; hasFailed: boolean }
    | { step: 'invalid'; reason: FailureReason }
    | { step: 'ready'; evaluated: EvaluatedDraft };

/** Takes a finished recording through its draft file, its analysis and its questions to a save. */
export function useDraftReview(draft: Draft, isRecovered: boolean) {
    const services = useServices();
    const { database, documents, dialogs } = services;
    const queryClient = useQueryClient();
    const [state, setState] = useState<ReviewState>({ step: 'storing' });
    const [isStored, setIsStored] = useState(isRecovered);
    const computationRef = useRef<AbortController>(null);

    const discard = useAction(() => removeDraft(documents, draft), {
        isFinal: true,
        onSuccess: () => leave(goBack),
        onError: () =>
            setState((current) =>
                current.step === 'computing' ? { step: 'paused', hasFailed: false } : current,
            ),
    });
    const save = useAction(
        (_, { evaluated, fileName }: { evaluated: EvaluatedDraft; fileName?: string }) =>
            saveAssessment(services, evaluated, fileName),
        {
            isFinal: true,
            showsOwnError: true,
            onSuccess: () =>
                leave(draft.sequenceId ? goBack : () => router.replace(`/results/${draft.id}`)),
        },
    );

    const liftGuard = useLeaveGuard(state.step !== 'invalid', async () => {
        // A trial of a sequence is about to save itself and leave, which would outdate the question.
        const isSavingItself = draft.sequenceId !== null && state.step === 'computing';
        if (state.step === 'storing' || isSavingItself || save.isRunning) {
            return false;
        }
        const choice = await askLeave(dialogs, isStored);
        if (choice === 'discard') {
            discard.run();
        }
        return choice === 'keep';
    });

    function leave(navigate: () => void) {
        liftGuard();
        navigate();
    }

    async function compute() {
        const controller = new AbortController();
        computationRef.current = controller;
        setState({ step: 'computing', progress: 0 });
        const confirmedDraft = await askCompletion(dialogs, draft);
        const evaluated =
            confirmedDraft &&
            (await evaluateDraft(database, confirmedDraft, {
                signal: controller.signal,
                onProgress: (progress) => setState({ step: 'computing', progress }),
            }));

        if (!evaluated || (await askMistakenStop(dialogs, evaluated))) {
            discard.run();
        } else if (
            evaluated.evaluation.status === 'invalid' &&
            evaluated.evaluation.failureReason
        ) {
            await removeDraft(documents, draft);
            invalidateStoredQueries(queryClient);
            setState({ step: 'invalid', reason: evaluated.evaluation.failureReason });
        } else {
            setState({ step: 'ready', evaluated });
            if (draft.sequenceId) {
                save.run({ evaluated });
            }
        }
    }

    function startComputation() {
        compute().catch((error) =>
            setState({ step: 'paused', hasFailed: !(error instanceof CancelledError) }),
        );
    }

    const handleDraftWritten = useEffectEvent((isWritten: boolean) => {
        setIsStored(isWritten);
        invalidateStoredQueries(queryClient);
        startComputation();
    });

    const storeDraft = useEffectEvent(async () => isRecovered || writeDraft(documents, draft));

    useEffect(() => {
        // On a full disk the samples stay in memory, and the screen says so.
        storeDraft().then(
            () => handleDraftWritten(true),
            () => handleDraftWritten(false),
        );
        return () => computationRef.current?.abort();
    }, []);

    return {
        state,
        isStored,
        save,
        discard,
        startComputation,
        cancelComputation: () => computationRef.current?.abort(),
    };
}
