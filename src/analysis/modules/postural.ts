import { z } from 'zod';

import { runToCompletion } from '../computation';
import { defineModule } from '../module';
import type { Metric } from '../module';
import { roundToDecimals } from '../risk';
import type { RiskThresholds } from '../risk';
import type { SampleTable } from '../samples';
import { sensorParamsSchema } from './params';
import { prepareSignal } from '../signal/prepare';
import { GRID_RATE_HZ } from '../signal/resample';
import { getStanceKey, STANCES, stanceSchema } from '../sway/stance';
import type { Stance } from '../sway/stance';
import { computeSway } from '../sway/sway';
import type { Sway } from '../sway/sway';

export const POSTURAL_DURATION_RANGE_S = { min: 10, max: 120 };

export const SWAY_AREA_METRIC: Metric = { key: 'swayAreaM2ps4', unit: 'm2ps4', decimals: 3 };
export const PATH_LENGTH_METRIC: Metric = { key: 'pathLengthMps2', unit: 'mps2', decimals: 1 };

/** Half the shortest test: less signal than this says nothing about sway. */
const MIN_SIGNAL_DURATION_S = POSTURAL_DURATION_RANGE_S.min / 2;
const FLAT_PHONE_COSINE = Math.cos((20 * Math.PI) / 180);
const MIN_WORN_RMS_MPS2 = 0.015;
const LARGE_MOVEMENT_RMS_MPS2 = 0.5;

const paramsSchema = sensorParamsSchema.extend({
    ...stanceSchema.shape,
    durationS: z
        .number()
        .min(POSTURAL_DURATION_RANGE_S.min)
        .max(POSTURAL_DURATION_RANGE_S.max)
        .default(30),
});

const resultsSchema = z
    .object({
        swayVelocityMps3: z.number(),
        swayAreaM2ps4: z.number(),
        pathLengthMps2: z.number(),
        anteroposteriorRmsMps2: z.number(),
        mediolateralRmsMps2: z.number(),
    })
    .partial();

export type PosturalParams = z.infer<typeof paramsSchema>;
export type PosturalResults = z.infer<typeof resultsSchema>;

/** The multipliers are estimates of each stance's difficulty, not norms. */
function getDefaultThresholds({ eyes, feet, surface }: Stance): RiskThresholds {
    const multiplier =
        (eyes === 'closed' ? 1.5 : 1) *
        (feet === 'together' ? 1.5 : 1) *
        (surface === 'foam' ? 2 : 1);
    return {
        lowRiskLimit: roundToDecimals(0.4 * multiplier, 2),
        highRiskLimit: roundToDecimals(0.8 * multiplier, 2),
    };
}

/** Sway of the samples so far, or null while they are unusable. */
export function measureSway(samples: SampleTable): Sway | null {
    const { signal } = runToCompletion(prepareSignal(samples));
    return signal && signal.acceleration.x.length > 1 ? computeSway(signal) : null;
}

export const posturalModule = defineModule({
    id: 'postural',
    methodVersion: 1,
    paramsSchema,
    resultsSchema,
    primaryMetric: { key: 'swayVelocityMps3', unit: 'mps3', decimals: 2 },
    secondaryMetrics: [
        SWAY_AREA_METRIC,
        PATH_LENGTH_METRIC,
        { key: 'anteroposteriorRmsMps2', unit: 'mps2', decimals: 3 },
        { key: 'mediolateralRmsMps2', unit: 'mps2', decimals: 3 },
    ],
    riskScale: {
        direction: 'lowerIsBetter',
        isLowLimitInclusive: false,
        limitRange: { min: 0.05, max: 10 },
    },
    defaultThresholds: Object.fromEntries(
        STANCES.map((stance) => [getStanceKey(stance), getDefaultThresholds(stance)]),
    ),
    getVariant: (params) => getStanceKey(params),
    comparisonParams: ['eyes', 'feet', 'surface'],
    supportsLowOverallRisk: false,
    recording: {
        getTimeLimitS: (params) => params.durationS,
        liveIntervalMs: 500,
        createLiveMonitor: () => (samples) => ({ values: measureSway(samples) }),
    },

    *analyze({ samples, params }) {
        const { signal, failureReason, qualityFlags } = yield* prepareSignal(
            samples,
            params.sampleRateHz,
        );
        if (!signal) {
            return { status: 'failed', failureReason, qualityFlags };
        }
        if (signal.acceleration.x.length < MIN_SIGNAL_DURATION_S * GRID_RATE_HZ) {
            return { status: 'failed', failureReason: 'recordingTooShort', qualityFlags };
        }

        const { metrics } = computeSway(signal);
        const rmsMps2 = Math.hypot(metrics.anteroposteriorRmsMps2, metrics.mediolateralRmsMps2);
        const isFlat = Math.abs(signal.axes.verticalAxis[2]) > FLAT_PHONE_COSINE;
        if (isFlat || rmsMps2 < MIN_WORN_RMS_MPS2) {
            return { status: 'failed', failureReason: 'phoneNotWorn', qualityFlags };
        }
        if (rmsMps2 > LARGE_MOVEMENT_RMS_MPS2) {
            qualityFlags.push('largeMovement');
        }
        return { status: 'valid', results: metrics, qualityFlags };
    },
});
