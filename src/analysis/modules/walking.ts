import { z } from 'zod';

import { DEFAULT_VARIANT, defineModule } from '../module';
import { roundToDecimals } from '../risk';
import { sensorParamsSchema, walkingAidSchema } from './params';

export const WALK_DISTANCE_RANGE_M = { min: 1, max: 50 };
export const WALK_DURATION_RANGE_S = { min: 1, max: 120 };
export const PHONE_POSITIONS = ['waist', 'hand', 'operator'] as const;

/** A faster walk is more probably an early press of Stop. */
export const MAX_PLAUSIBLE_VELOCITY_MPS = 2.5;

const paramsSchema = sensorParamsSchema.extend({
    distanceM: z.number().min(WALK_DISTANCE_RANGE_M.min).max(WALK_DISTANCE_RANGE_M.max).default(5),
    phonePosition: z.enum(PHONE_POSITIONS).default('waist'),
    walkingAid: walkingAidSchema,
});

const resultsSchema = z.object({ velocityMps: z.number(), durationS: z.number() }).partial();

export type WalkingParams = z.infer<typeof paramsSchema>;
export type WalkingResults = z.infer<typeof resultsSchema>;

export const walkingModule = defineModule({
    id: 'walking',
    methodVersion: 1,
    paramsSchema,
    resultsSchema,
    primaryMetric: { key: 'velocityMps', unit: 'mps', decimals: 2 },
    secondaryMetrics: [{ key: 'durationS', unit: 's', decimals: 2 }],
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

    *analyze({ params, startS, endS, endReason }) {
        const durationS = roundToDecimals(endS - startS, 5);
        const hasTimedOut = endReason === 'automatic' && durationS >= WALK_DURATION_RANGE_S.max;
        if (hasTimedOut || durationS > WALK_DURATION_RANGE_S.max) {
            return { status: 'invalid', failureReason: 'durationTooLong' };
        }
        if (!(durationS >= WALK_DURATION_RANGE_S.min)) {
            return { status: 'invalid', failureReason: 'durationTooShort' };
        }
        const results = { velocityMps: params.distanceM / durationS, durationS };
        return { status: 'valid', results, qualityFlags: [] };
    },
});
