import { z } from 'zod';

import { scaleProgress } from '../computation';
import { createLiveStepCounter } from '../gait/live-steps';
import { measureGait } from '../gait/measures';
import { explainOmissions, GAIT_METRICS, gaitResultsSchema } from '../gait/results';
import { countStrides, splitIntoRuns } from '../gait/runs';
import { detectSteps } from '../gait/steps';
import {
    computeGaitExponent,
    cutStrideWindows,
    WINDOW_STRIDE_COUNT,
} from '../lyapunov/gait-exponent';
import { DEFAULT_VARIANT, defineModule } from '../module';
import { roundToDecimals } from '../risk';
import { sensorParamsSchema, walkingAidSchema } from './params';
import { prepareSignal } from '../signal/prepare';

export const DYNAMIC_DURATION_RANGE_S = { min: 60, max: 600 };

const STORED_DECIMALS = 4;

const paramsSchema = sensorParamsSchema.extend({
    durationS: z
        .number()
        .min(DYNAMIC_DURATION_RANGE_S.min)
        .max(DYNAMIC_DURATION_RANGE_S.max)
        .default(120),
    walkingAid: walkingAidSchema,
});

const resultsSchema = gaitResultsSchema
    .extend({
        lyapunovExponent: z.number(),
        strideCount: z.number(),
        longestRunStrideCount: z.number(),
        windowCount: z.number(),
        windowExponents: z.array(z.number()),
        divergenceCurve: z.array(z.number()),
    })
    .partial();

export type DynamicParams = z.infer<typeof paramsSchema>;
export type DynamicResults = z.infer<typeof resultsSchema>;

function roundValues(values: number[]): number[] {
    return values.map((value) => roundToDecimals(value, STORED_DECIMALS));
}

export const dynamicModule = defineModule({
    id: 'dynamic',
    methodVersion: 1,
    paramsSchema,
    resultsSchema,
    primaryMetric: { key: 'lyapunovExponent', unit: 'perStride', decimals: 2 },
    secondaryMetrics: [
        { key: 'strideCount', unit: 'count', decimals: 0 },
        { key: 'windowCount', unit: 'count', decimals: 0 },
        ...GAIT_METRICS,
    ],
    riskScale: {
        direction: 'lowerIsBetter',
        isLowLimitInclusive: false,
        limitRange: { min: 0.1, max: 2 },
    },
    // Mean + 1 SD and + 2 SD of 29 older controls (PhysioNet LTMM); not validated against falls.
    defaultThresholds: { [DEFAULT_VARIANT]: { lowRiskLimit: 0.55, highRiskLimit: 0.61 } },
    comparisonParams: [],
    supportsLowOverallRisk: false,
    recording: {
        getTimeLimitS: (params) => params.durationS,
        liveIntervalMs: 500,
        createLiveMonitor: createLiveStepCounter,
    },

    *analyze({ samples, params }) {
        const preparation = prepareSignal(samples, params.sampleRateHz);
        const { signal, failureReason, qualityFlags } = yield* scaleProgress(preparation, 0, 0.05);
        if (!signal) {
            const results = explainOmissions<DynamicResults>({}, 'unusableSignal');
            return { status: 'failed', failureReason, results, qualityFlags };
        }

        const detection = yield* scaleProgress(detectSteps(signal), 0.05, 0.35);
        const gait = yield* scaleProgress(measureGait(detection), 0.35, 0.4);
        const runs = splitIntoRuns(detection.contactTimestampsS);
        const windows = cutStrideWindows(runs);
        const results = { ...gait, ...countStrides(runs), windowCount: windows.length };
        if (windows.length === 0) {
            const isTooShort = results.strideCount < WINDOW_STRIDE_COUNT;
            const reason = isTooShort ? 'recordingTooShort' : 'tooManyPauses';
            return { status: 'failed', failureReason: reason, results, qualityFlags };
        }

        const exponent = computeGaitExponent(detection.gaitSignal, windows);
        const { lyapunovExponent, windowExponents, divergenceCurve } = yield* scaleProgress(
            exponent,
            0.4,
            1,
        );
        if (!Number.isFinite(lyapunovExponent)) {
            return { status: 'failed', failureReason: 'implausibleSignal', results, qualityFlags };
        }
        return {
            status: 'valid',
            results: {
                lyapunovExponent,
                ...results,
                windowExponents: roundValues(windowExponents),
                divergenceCurve: roundValues(divergenceCurve),
            },
            qualityFlags: windows.length === 1 ? [...qualityFlags, 'singleWindow'] : qualityFlags,
        };
    },
});
