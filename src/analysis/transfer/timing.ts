import { z } from 'zod';

import { runToCompletion } from '../computation';
import type { Computation } from '../computation';
import { DEFAULT_VARIANT } from '../module';
import type { AssessmentModule, Capture } from '../module';
import type { AnalysisOutcome, FailureReason, QualityFlag } from '../outcome';
import { roundToDecimals } from '../risk';
import { findLowerBound } from '../samples';
import type { SampleTable } from '../samples';
import type { Descent, Stand } from './stands';
import { computeTrunkMotion } from './trunk-motion';
import type { TrunkMotion } from './trunk-motion';
import { prepareSignal } from '../signal/prepare';

const TIME_LIMIT_S = 120;
/** Nobody completes either test faster, so a shorter time is an early press of Stop. */
const MIN_DURATION_S = 2;
const MIN_CONFIRMATION_DELAY_S = 0.6;
/** Acceleration lost in a longer gap can hide a transfer, or move a seat contact by a second. */
const MAX_GAP_S = 0.25;
/** The sensors start one after the other, so missing samples mean nothing before this time. */
const SENSOR_STARTUP_S = 2;

export const transferResultsSchema = z
    .object({
        durationS: z.number(),
        timedBy: z.enum(['phone', 'operator']),
        firstSeatOffS: z.number(),
        lastSeatContactS: z.number(),
        riseTimestampsS: z.array(z.number()),
    })
    .partial();

type TransferResults = z.infer<typeof transferResultsSchema>;

/** What the declarations of the Timed Up and Go and of the chair stand have in common. */
export const TRANSFER_DECLARATION = {
    primaryMetric: { key: 'durationS', unit: 's', decimals: 1 },
    riskScale: {
        direction: 'lowerIsBetter',
        isLowLimitInclusive: false,
        limitRange: { min: 5, max: 60 },
    },
    defaultThresholds: { [DEFAULT_VARIANT]: { lowRiskLimit: 12, highRiskLimit: 15 } },
    comparisonParams: [],
} satisfies Partial<AssessmentModule>;

export const TRANSFER_PROTOCOL = { getTimeLimitS: () => TIME_LIMIT_S, liveIntervalMs: 250 };

export interface TransferEvents<Details> {
    stands: Stand[];
    /** The descent that ends the test; null until it has happened. */
    lastDescent: Descent | null;
    /** Whether the phone missed a movement that it could have seen before the last descent. */
    hasMissingMovement: boolean;
    /** The results that only this test has. */
    details: Details;
    /** Why the end cannot be found, whatever the subject does. */
    failureReason?: FailureReason;
}

export type EventDetector<Details> = (
    motion: TrunkMotion,
    startS: number,
) => TransferEvents<Details>;

type Detection<Details> = Omit<TransferEvents<Details>, 'details' | 'hasMissingMovement'> & {
    /** Undefined when the samples are unusable. */
    details?: Details;
    hasMissingMovement?: boolean;
    qualityFlags: QualityFlag[];
};

function hasLongGap(timestampsS: Float64Array, fromS: number): boolean {
    const count = timestampsS.length;
    for (let index = Math.max(findLowerBound(timestampsS, fromS), 1); index < count; index++) {
        if (timestampsS[index] - timestampsS[index - 1] > MAX_GAP_S) {
            return true;
        }
    }
    return false;
}

function* detectEvents<Details>(
    detector: EventDetector<Details>,
    samples: SampleTable,
    startS: number,
    targetRateHz?: number,
): Computation<Detection<Details>> {
    const { signal, failureReason, qualityFlags } = yield* prepareSignal(samples, targetRateHz);
    if (!signal) {
        return { stands: [], lastDescent: null, failureReason, qualityFlags };
    }
    const motion = computeTrunkMotion(samples, signal);
    yield 0.9;
    const events = detector(motion, startS);
    const { stands } = events;
    if (stands.length > 0 && hasLongGap(signal.timeline.timestampsS, stands[0].seatOffS)) {
        return { stands, lastDescent: null, failureReason: 'tooManyGaps', qualityFlags };
    }
    return { ...events, qualityFlags };
}

/**
 * Whether the signal has gone on after the seat contact for as long as the descent took, and for at
 * least 0.6 s. By then later samples hardly move the contact.
 */
function isConfirmed({ startS, seatContactS }: Descent, latestS: number): boolean {
    const delayS = Math.max(seatContactS - startS, MIN_CONFIRMATION_DELAY_S);
    return seatContactS >= MIN_DURATION_S && latestS >= seatContactS + delayS;
}

/** The state of a running test, whose start tone is at 0 s. */
export function monitorTransferTest<Details>(
    detector: EventDetector<Details>,
    samples: SampleTable,
) {
    const { stands, lastDescent, details, failureReason } = runToCompletion(
        detectEvents(detector, samples, 0),
    );
    const latestS = samples.t.at(-1) ?? 0;
    return {
        stands,
        details,
        isTimedByPhone: latestS < SENSOR_STARTUP_S || !failureReason,
        isComplete: lastDescent !== null && isConfirmed(lastDescent, latestS),
    };
}

/**
 * Times a test from the start tone: to the Stop press when the operator ended it, whatever the
 * signal holds, and otherwise to the last seat contact.
 */
export function* analyzeTransferTest<Details extends object>(
    detector: EventDetector<Details>,
    { samples, params, startS, endS, endReason }: Capture<{ sampleRateHz?: number }>,
): Computation<AnalysisOutcome<TransferResults>> {
    const { stands, lastDescent, details, failureReason, hasMissingMovement, qualityFlags } =
        yield* detectEvents(detector, samples, startS, params.sampleRateHz);
    const results = {
        ...(details &&
            stands.length > 0 && {
                firstSeatOffS: stands[0].seatOffS,
                riseTimestampsS: stands.map(({ midRiseS }) => midRiseS),
                ...details,
            }),
        ...(lastDescent && { lastSeatContactS: lastDescent.seatContactS }),
    };
    const timedBy = endReason === 'operator' ? 'operator' : 'phone';
    const testEndS = timedBy === 'operator' ? endS : results.lastSeatContactS;
    if (testEndS === undefined) {
        return {
            status: 'failed',
            failureReason: failureReason ?? 'endNotDetected',
            results,
            qualityFlags,
        };
    }

    const durationS = roundToDecimals(testEndS - startS, 5);
    if (!(durationS >= MIN_DURATION_S)) {
        return { status: 'invalid', failureReason: 'durationTooShort' };
    }
    if (hasMissingMovement && timedBy === 'operator') {
        qualityFlags.push('movementsMissing');
    }
    return { status: 'valid', results: { ...results, durationS, timedBy }, qualityFlags };
}
