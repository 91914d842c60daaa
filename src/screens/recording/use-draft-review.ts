import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { CancelledError } from '@/analysis/computation';
import type { FailureReason } from '@/analysis/outcome';
import { getResultPath, goBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useServices } from '@/hooks/use-services';
import { invalidateStoredQueries } from '@/hooks/use-stored-query';
import { removeDraft, replaceDraft, writeDraft } from '@/recording/drafts';
import type { Draft } from '@/recording/drafts';
import { evaluateDraft } from '@/recording/evaluate-draft';
import type { EvaluatedDraft } from '@/recording/evaluate-draft';
import { saveAssessment } from '@/recording/save-assessment';

import { confirmMistakenStop, confirmNotCompleted, promptLeaveAction } from './review-questions';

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
    const draftRef = useRef(draft);
    const computationRef = useRef<AbortController>(null);

    const discard = useAction(() => removeDraft(documents, draftRef.current), {
        isFinal: true,
        onSuccess: () => leaveScreen(goBack),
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
                leaveScreen(
                    draft.sequenceId
                        ? goBack
                        : () => router.replace(getResultPath(draftRef.current.id)),
                ),
        },
    );

    const disableGuard = useLeaveGuard(state.step !== 'invalid', async () => {
        // A trial of a sequence is about to save itself and leave, which would outdate the question.
        const isSavingItself = draft.sequenceId !== null && state.step === 'computing';
        if (state.step === 'storing' || isSavingItself || save.isRunning) {
            return false;
        }
        const choice = await promptLeaveAction(dialogs, isStored);
        if (choice === 'discard') {
            discard.run();
        }
        return choice === 'keep';
    });

    function leaveScreen(navigate: () => void) {
        disableGuard();
        navigate();
    }

    /** Writes the answer into the draft file; if that fails, the answer still holds in memory. */
    async function markNotCompleted() {
        const current = draftRef.current;
        const capture = { ...current.capture, endReason: 'notCompleted' as const };
        draftRef.current = await replaceDraft(documents, current, capture).catch(() => ({
            ...current,
            capture,
        }));
        invalidateStoredQueries(queryClient);
    }

    async function computeResult() {
        const controller = new AbortController();
        computationRef.current = controller;
        setState({ step: 'computing', progress: 0 });
        if (await confirmNotCompleted(dialogs, draftRef.current)) {
            await markNotCompleted();
        }
        const evaluated = await evaluateDraft(database, draftRef.current, {
            signal: controller.signal,
            onProgress: (progress) => setState({ step: 'computing', progress }),
        });

        if (await confirmMistakenStop(dialogs, evaluated)) {
            discard.run();
        } else if (
            evaluated.evaluation.status === 'invalid' &&
            evaluated.evaluation.failureReason
        ) {
            await removeDraft(documents, draftRef.current);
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
        computeResult().catch((error) =>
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
