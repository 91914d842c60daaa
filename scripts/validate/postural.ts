import { z } from 'zod';

import { posturalModule } from '@/analysis/modules/postural';

import type { Figure } from './figure';
import type { Recording } from './manifest';
import { analyzeCapture } from '../../dev/signals/capture';

const expectedSchema = z.object({
    pathLengthMps2: z.number(),
    swayVelocityMps3: z.number(),
    swayAreaM2ps4: z.number(),
});

const TARGET_ERROR_PERCENT = 1;
const REGRESSION_ERROR_PERCENT = 0.2;

/** The error of each sway metric against an independent implementation of the same method. */
export function validatePostural(recordings: Recording[]): Figure[] {
    return recordings
        .filter(({ module, expected }) => module === posturalModule.id && expected)
        .flatMap((recording) => {
            const expected = expectedSchema.parse(recording.expected);
            const { results } = analyzeCapture(posturalModule, { samples: recording.samples });
            return expectedSchema.keyof().options.map((key) => ({
                name: `${recording.file}: ${key} error`,
                value: 100 * Math.abs((results?.[key] ?? NaN) / expected[key] - 1),
                unit: '%',
                decimals: 3,
                direction: 'lowerIsBetter',
                target: TARGET_ERROR_PERCENT,
                regressionLimit: REGRESSION_ERROR_PERCENT,
            }));
        });
}
