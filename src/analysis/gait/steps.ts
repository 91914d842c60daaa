import { scaleProgress } from '../computation';
import type { Computation } from '../computation';
import { roundToDecimals } from '../risk';
import { selectWalkingBouts } from './bouts';
import { alignContacts } from './contact-timing';
import { buildGaitSignal } from './gait-signal';
import type { GaitSignal } from './gait-signal';
import { findStepCandidates } from './step-candidates';
import type { PreparedSignal } from '../signal/prepare';

export interface StepDetection {
    gaitSignal: GaitSignal;
    /** Ascending, on the `t` axis of the recording, rounded to milliseconds. */
    contactTimestampsS: number[];
}

/**
 * Detects the initial contacts of both feet:
 *
 * 1. Derive a loading signal with one burst per step (`buildGaitSignal`).
 * 2. Estimate the local stride period and pick two bursts per stride (`findStepCandidates`).
 * 3. Keep the bouts in which each foot repeats its waveform (`selectWalkingBouts`).
 * 4. Time each contact against that waveform (`alignContacts`).
 */
export function* detectSteps(signal: PreparedSignal): Computation<StepDetection> {
    const gaitSignal = yield* scaleProgress(buildGaitSignal(signal), 0, 0.3);
    const { rhythm, startS } = gaitSignal;
    const candidates = yield* scaleProgress(findStepCandidates(rhythm), 0.3, 0.7);
    const bouts = yield* scaleProgress(selectWalkingBouts(rhythm, candidates), 0.7, 0.75);
    const timesS = yield* scaleProgress(alignContacts(gaitSignal, bouts), 0.75, 1);
    const contactTimestampsS = timesS.map((timeS) => roundToDecimals(startS + timeS, 3));
    return { gaitSignal, contactTimestampsS };
}
