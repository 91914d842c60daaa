import { z } from 'zod';

import { runToCompletion } from '../computation';
import type { Computation } from '../computation';
import { DEFAULT_VARIANT } from '../module';
import type { AssessmentModule, Capture } from '../module';
import type { AnalysisOutcome, FailureReason, QualityFlag } from '../outcome';
import { roundToDecimals } from '../risk';
import type { SampleTable } from '../samples';
import type { Descent, Stand } from './stands';
import { computeTrunkMotion } from './trunk-motion';
import type { TrunkMotion } from './trunk-motion';
import { prepareSignal } from '../signal/prepare';

const TIME_LIMIT_S = 120;
/** Nobody completes either test faster, so a shorter time is an early press of Stop. */
const MIN_DURATION_S = 2;
const MIN_CONFIRMATION_DELAY_S = 0.6;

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
    /** The results that only this test has. */
    details: Details;
    /** Why the end cannot be found, whatever the subject does. */
    failureReason?: FailureReason;
}

export type EventDetector<Details> = (
    motion: TrunkMotion,
    startS: number,
) => TransferEvents<Details>;

type Detection<Details> = Omit<TransferEvents<Details>, 'details'> & {
    /** Undefined when the samples are unusable. */
    details?: Details;
    qualityFlags: QualityFlag[];
};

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
    return { ...detector(motion, startS), qualityFlags };
}

/**
 * The events of a running test, whose start tone is at 0 s. It is complete once the signal has gone
 * on after the seat contact for as long as the descent took, and at least 0.6 s: by then later
 * samples hardly move the contact.
 */
export function monitorTransferTest<Details>(
    detector: EventDetector<Details>,
    samples: SampleTable,
) {
    const detection = runToCompletion(detectEvents(detector, samples, 0));
    if (!detection.lastDescent) {
        return { ...detection, isComplete: false };
    }
    const { startS, seatContactS } = detection.lastDescent;
    const delayS = Math.max(seatContactS - startS, MIN_CONFIRMATION_DELAY_S);
    const latestS = samples.t[samples.t.length - 1];
    return {
        ...detection,
        isComplete: seatContactS >= MIN_DURATION_S && latestS >= seatContactS + delayS,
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
    const { stands, lastDescent, details, failureReason, qualityFlags } = yield* detectEvents(
        detector,
        samples,
        startS,
        params.sampleRateHz,
    );
    const results = {
        ...(stands.length > 0 && {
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
    return { status: 'valid', results: { ...results, durationS, timedBy }, qualityFlags };
}
