import { DEFAULT_VARIANT } from './module';
import type { AssessmentModule } from './module';
import { abcModule } from './modules/abc';
import { chairStandModule } from './modules/chair-stand';
import { dynamicModule } from './modules/dynamic';
import { posturalModule } from './modules/postural';
import { tugModule } from './modules/tug';
import { walkingModule } from './modules/walking';
import { classifyRisk, computeRiskScore, roundToDecimals } from './risk';

/** Module, variant, and the displayed values on each side of the low and of the high limit. */
const BOUNDARIES: [string, AssessmentModule, string, number[]][] = [
    ['abc', abcModule, DEFAULT_VARIANT, [80.1, 80, 67, 66.9]],
    ['walking', walkingModule, DEFAULT_VARIANT, [1, 0.99, 0.6, 0.59]],
    ['dynamic', dynamicModule, DEFAULT_VARIANT, [0.54, 0.55, 0.61, 0.62]],
    ['tug', tugModule, DEFAULT_VARIANT, [11.9, 12, 15, 15.1]],
    ['chairStand', chairStandModule, DEFAULT_VARIANT, [11.9, 12, 15, 15.1]],
    ['postural', posturalModule, 'open-apart-firm', [0.39, 0.4, 0.8, 0.81]],
    ['postural', posturalModule, 'closed-apart-firm', [0.59, 0.6, 1.2, 1.21]],
    ['postural', posturalModule, 'open-together-firm', [0.59, 0.6, 1.2, 1.21]],
    ['postural', posturalModule, 'closed-together-firm', [0.89, 0.9, 1.8, 1.81]],
    ['postural', posturalModule, 'open-apart-foam', [0.79, 0.8, 1.6, 1.61]],
    ['postural', posturalModule, 'closed-apart-foam', [1.19, 1.2, 2.4, 2.41]],
    ['postural', posturalModule, 'open-together-foam', [1.19, 1.2, 2.4, 2.41]],
    ['postural', posturalModule, 'closed-together-foam', [1.79, 1.8, 3.6, 3.61]],
];

for (const [moduleId, { defaultThresholds, riskScale }, variant, values] of BOUNDARIES) {
    test(`${moduleId} (${variant}) changes level between ${values.join(', ')}`, () => {
        const levels = values.map((value) =>
            classifyRisk(value, defaultThresholds[variant], riskScale),
        );

        expect(levels).toEqual(['low', 'moderate', 'moderate', 'high']);
    });
}

function computeDefaultScore({ defaultThresholds, riskScale }: AssessmentModule, value: number) {
    return computeRiskScore(value, defaultThresholds[DEFAULT_VARIANT], riskScale);
}

test.each([
    [5, 0],
    [12, 33.3],
    [13.5, 50],
    [15, 66.7],
    [40, 100],
])('where lower is better, %p s between limits of 12 and 15 scores %p', (value, expectedScore) => {
    expect(computeDefaultScore(tugModule, value)).toBe(expectedScore);
});

test.each([
    [2, 0],
    [1, 33.3],
    [0.6, 66.7],
    [0.1, 100],
])(
    'where higher is better, %p m/s between limits of 1 and 0.6 scores %p',
    (value, expectedScore) => {
        expect(computeDefaultScore(walkingModule, value)).toBe(expectedScore);
    },
);

test('roundToDecimals never returns negative zero', () => {
    expect(roundToDecimals(-0.001, 2)).toBe(0);
});
