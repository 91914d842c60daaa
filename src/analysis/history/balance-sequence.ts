import type { HistoryEntry } from './entry';
import { getStanceKey, STANCES, stanceSchema } from '../sway/stance';
import type { Stance } from '../sway/stance';

export const SEQUENCE_TRIAL_DURATION_S = 30;

/** The four conditions of the mCTSIB, in order. The first is the reference for the ratios. */
const SEQUENCE_STANCES = STANCES.filter(({ feet }) => feet === 'apart');

export interface Trial {
    stance: Stance;
    /** The latest attempt that did not fail, or else the latest that did. */
    entry: HistoryEntry | undefined;
}

/** `history` is newest first, so a repeated trial replaces the earlier attempt. */
export function listTrials(history: HistoryEntry[], sequenceId: string): Trial[] {
    const entries = history.filter((entry) => entry.sequenceId === sequenceId);
    return SEQUENCE_STANCES.map((stance) => {
        const attempts = entries.filter(
            ({ params }) => getStanceKey(stanceSchema.parse(params)) === getStanceKey(stance),
        );
        return {
            stance,
            entry: attempts.find((attempt) => !attempt.failureReason) ?? attempts.at(0),
        };
    });
}

/** A failed trial has to be run again; one in which the subject lost balance does not. */
export function isTrialDone({ entry }: Trial): boolean {
    return entry !== undefined && !entry.failureReason;
}
