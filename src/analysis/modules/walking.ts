import { z } from 'zod';

import { scaleProgress } from '../computation';
import type { Computation } from '../computation';
import { measureGait } from '../gait/measures';
import { explainOmissions, GAIT_METRICS, gaitResultsSchema } from '../gait/results';
import { detectSteps } from '../gait/steps';
import { DEFAULT_VARIANT, defineModule } from '../module';
import type { Capture, Metric } from '../module';
import type { QualityFlag } from '../outcome';
import { roundToDecimals } from '../risk';
import { sensorParamsSchema, walkingAidSchema } from './params';
import { prepareSignal } from '../signal/prepare';

export const WALK_DISTANCE_RANGE_M = { min: 1, max: 50 };
const WALK_DURATION_RANGE_S = { min: 1, max: 120 };
export const PHONE_POSITIONS = ['waist', 'hand', 'operator'] as const;

/** A faster walk is more probably an early press of Stop. */
export const MAX_PLAUSIBLE_VELOCITY_MPS = 2.5;

/** A longer mean step shows that steps were missed. */
const MAX_PLAUSIBLE_STEP_LENGTH_M = 1.3;

const WALK_GAIT_METRICS: Metric[] = [
    { key: 'stepLengthM', unit: 'm', decimals: 2 },
    ...GAIT_METRICS,
];

const paramsSchema = sensorParamsSchema.extend({
    distanceM: z.number().min(WALK_DISTANCE_RANGE_M.min).max(WALK_DISTANCE_RANGE_M.max).default(5),
    phonePosition: z.enum(PHONE_POSITIONS).default('waist'),
    walkingAid: walkingAidSchema,
});

const resultsSchema = gaitResultsSchema
    .extend({ velocityMps: z.number(), durationS: z.number(), stepLengthM: z.number() })
    .partial();

export type WalkingParams = z.infer<typeof paramsSchema>;
export type WalkingResults = z.infer<typeof resultsSchema>;

/** Gait measures of the steps between `startS` and `endS`. It never fails the timed result. */
function* measureWalk({
    params,
    samples,
    startS,
    endS,
}: Capture<WalkingParams>): Computation<{ gait: WalkingResults; qualityFlags: QualityFlag[] }> {
    if (params.phonePosition === 'operator') {
        return {
            gait: explainOmissions({}, 'operatorHeldPhone', WALK_GAIT_METRICS),
            qualityFlags: [],
        };
    }

    const preparation = prepareSignal(samples, params.sampleRateHz);
    const { signal, failureReason, qualityFlags } = yield* scaleProgress(preparation, 0, 0.1);
    if (!signal) {
        if (failureReason === 'sampleRateTooLow' && !qualityFlags.includes('lowSampleRate')) {
            qualityFlags.push('lowSampleRate');
        }
        return { gait: explainOmissions({}, 'unusableSignal', WALK_GAIT_METRICS), qualityFlags };
    }

    const detection = yield* scaleProgress(detectSteps(signal), 0.1, 0.9);
    const contactTimestampsS = detection.contactTimestampsS.filter(
        (timestampS) => timestampS >= startS && timestampS <= endS,
    );
    const gait: WalkingResults = yield* scaleProgress(
        measureGait({ ...detection, contactTimestampsS }),
        0.9,
        1,
    );
    const stepLengthM = params.distanceM / contactTimestampsS.length;
    if (stepLengthM <= MAX_PLAUSIBLE_STEP_LENGTH_M) {
        gait.stepLengthM = stepLengthM;
    }
    const reason = contactTimestampsS.length === 0 ? 'noWalking' : 'tooFewSteps';
    return { gait: explainOmissions(gait, reason, WALK_GAIT_METRICS), qualityFlags };
}

export const walkingModule = defineModule({
    id: 'walking',
    methodVersion: 1,
    paramsSchema,
    resultsSchema,
    primaryMetric: { key: 'velocityMps', unit: 'mps', decimals: 2 },
    secondaryMetrics: [{ key: 'durationS', unit: 's', decimals: 2 }, ...WALK_GAIT_METRICS],
    riskScale: {
        direction: 'higherIsBetter',
        isLowLimitInclusive: true,
        limitRange: { min: 0.1, max: 2.5 },
    },
    defaultThresholds: { [DEFAULT_VARIANT]: { lowRiskLimit: 1, highRiskLimit: 0.6 } },
    comparisonParams: ['distanceM'],
    // Substantial change in older adults (Perera 2006).
    meaningfulChange: 0.1,
    supportsLowOverallRisk: true,
    recording: { getTimeLimitS: () => WALK_DURATION_RANGE_S.max, liveIntervalMs: 500 },

    *analyze(capture) {
        const { params, startS, endS, endReason } = capture;
        const durationS = roundToDecimals(endS - startS, 5);
        const hasTimedOut = endReason === 'automatic' && durationS >= WALK_DURATION_RANGE_S.max;
        if (hasTimedOut || durationS > WALK_DURATION_RANGE_S.max) {
            return { status: 'invalid', failureReason: 'durationTooLong' };
        }
        if (!(durationS >= WALK_DURATION_RANGE_S.min)) {
            return { status: 'invalid', failureReason: 'durationTooShort' };
        }
        const { gait, qualityFlags } = yield* measureWalk(capture);
        const results = { velocityMps: params.distanceM / durationS, durationS, ...gait };
        return { status: 'valid', results, qualityFlags };
    },
});
