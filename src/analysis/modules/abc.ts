import { z } from 'zod';

import { DEFAULT_VARIANT, defineModule } from '../module';
import { computeMean } from '../signal/statistics';

export const ABC_ITEM_COUNT = 16;
export const ABC_MIN_ANSWER_COUNT = 12;
export const ABC_ANSWER_SCALE = { min: 0, max: 100, step: 10 };

const resultsSchema = z
    .object({ confidencePercent: z.number(), answeredCount: z.number() })
    .partial();

/** Activities-specific Balance Confidence (Powell and Myers 1995): the mean of the answered items. */
export const abcModule = defineModule({
    id: 'abc',
    methodVersion: 1,
    paramsSchema: z.object({}),
    resultsSchema,
    primaryMetric: { key: 'confidencePercent', unit: 'percent', decimals: 1 },
    secondaryMetrics: [{ key: 'answeredCount', unit: 'count', decimals: 0 }],
    riskScale: {
        direction: 'higherIsBetter',
        isLowLimitInclusive: false,
        limitRange: { min: 1, max: 99 },
        computeScore: (confidencePercent) => 100 - confidencePercent,
    },
    defaultThresholds: { [DEFAULT_VARIANT]: { lowRiskLimit: 80, highRiskLimit: 67 } },
    comparisonParams: [],
    // Minimal detectable change in parkinsonism (Steffen and Seney 2008).
    meaningfulChange: 13,
    supportsLowOverallRisk: true,

    *analyze({ answers }) {
        const values = answers.filter((answer) => answer !== null);
        const answeredCount = values.length;
        if (answeredCount < ABC_MIN_ANSWER_COUNT) {
            return {
                status: 'failed',
                failureReason: 'incomplete',
                results: { answeredCount },
                qualityFlags: ['adaptedWording'],
            };
        }
        return {
            status: 'valid',
            results: { confidencePercent: computeMean(values), answeredCount },
            qualityFlags: ['adaptedWording'],
        };
    },
});
