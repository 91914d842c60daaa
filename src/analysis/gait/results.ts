import { z } from 'zod';

import type { Metric } from '../module';

/** Why a gait measure is left out of a result. */
export const OMISSION_REASONS = [
    'operatorHeldPhone',
    'unusableSignal',
    'noWalking',
    'tooFewSteps',
    'tooFewStrides',
] as const;
type OmissionReason = (typeof OMISSION_REASONS)[number];

/** The measures of both walking modules. */
export const GAIT_METRICS: Metric[] = [
    { key: 'stepCount', unit: 'count', decimals: 0 },
    { key: 'cadenceStepsPerMin', unit: 'stepsPerMin', decimals: 0 },
    { key: 'strideTimeS', unit: 's', decimals: 2 },
    { key: 'strideTimeVariabilityPercent', unit: 'percent', decimals: 1 },
    { key: 'stepRegularity', unit: 'ratio', decimals: 2 },
    { key: 'strideRegularity', unit: 'ratio', decimals: 2 },
];

export const gaitResultsSchema = z
    .object({
        initialContactTimestampsS: z.array(z.number()),
        stepCount: z.number(),
        cadenceStepsPerMin: z.number(),
        strideTimeS: z.number(),
        strideTimeVariabilityPercent: z.number(),
        stepRegularity: z.number(),
        strideRegularity: z.number(),
        /** By metric key, for each measure that is left out. */
        omissionReasons: z.record(z.string(), z.enum(OMISSION_REASONS)),
    })
    .partial();

export type GaitResults = z.infer<typeof gaitResultsSchema>;

/** Records `reason` for each of `metrics` that has neither a value nor an earlier reason. */
export function explainOmissions<Results extends GaitResults>(
    results: Results,
    reason: OmissionReason,
    metrics = GAIT_METRICS,
): Results {
    const entries = metrics.filter(({ key }) => !(key in results)).map(({ key }) => [key, reason]);
    const omissionReasons = { ...Object.fromEntries(entries), ...results.omissionReasons };
    return { ...results, omissionReasons };
}
