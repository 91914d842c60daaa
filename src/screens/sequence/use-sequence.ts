import dayjs from 'dayjs';
import { useState } from 'react';

import { isTrialDone, listTrials } from '@/analysis/history/balance-sequence';
import type { HistoryEntry } from '@/analysis/history/entry';
import { useSetting } from '@/hooks/use-setting';
import { createId } from '@/services/ids';

/** A sequence that was interrupted today continues where it stopped. */
function findUnfinishedSequenceId(
    history: HistoryEntry[],
    finishedSequenceId: string,
): string | null {
    const { sequenceId, startedAt } = history.find((entry) => entry.sequenceId) ?? {};
    const isUnfinished =
        sequenceId &&
        dayjs(startedAt).isSame(dayjs(), 'day') &&
        sequenceId !== finishedSequenceId &&
        !listTrials(history, sequenceId).every(isTrialDone);
    return isUnfinished ? sequenceId : null;
}

function createState(sequenceId: string) {
    return {
        sequenceId,
        skippedIndices: [] as number[],
        /** The trial to run again, until an attempt newer than `entryId` is saved. */
        repeat: null as { index: number; entryId: string | undefined } | null,
    };
}

/** The position in a balance sequence. What has been recorded comes from the saved assessments. */
export function useSequence(history: HistoryEntry[]) {
    const [finishedSequenceId, setFinishedSequenceId] = useSetting('finishedSequenceId');
    const [state, setState] = useState(() =>
        createState(findUnfinishedSequenceId(history, finishedSequenceId) ?? createId()),
    );
    const { sequenceId, skippedIndices, repeat } = state;
    const trials = listTrials(history, sequenceId);
    const isRepeating = repeat !== null && trials[repeat.index].entry?.id === repeat.entryId;
    const currentIndex = isRepeating
        ? repeat.index
        : trials.findIndex(
              (trial, index) => !isTrialDone(trial) && !skippedIndices.includes(index),
          );

    return {
        sequenceId,
        trials,
        skippedIndices,
        /** -1 once every trial is recorded or skipped. */
        currentIndex,
        skipTrial: () =>
            setState({ ...state, repeat: null, skippedIndices: [...skippedIndices, currentIndex] }),
        repeatTrial: (index: number) =>
            setState({ ...state, repeat: { index, entryId: trials[index].entry?.id } }),
        finishSequence: () => setFinishedSequenceId(sequenceId),
        restartSequence: () => setState(createState(createId())),
    };
}
