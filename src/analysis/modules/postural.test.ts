import fc from 'fast-check';

import { measureSway, posturalModule } from './postural';
import { analyzeCapture, evaluateWithDefaults } from '../../../dev/signals/capture';
import { filterRows } from '../../../dev/signals/perturb';
import { rotateSamples } from '../../../dev/signals/rigid-body';
import { generateStanding, generateTablePhone } from '../../../dev/signals/standing';
import type { SampleTable } from '../samples';
import { computeMean } from '../signal/statistics';

const durationS = 10;
const standing = generateStanding({ durationS });
const METRIC_KEYS = ['pathLengthMps2', 'swayVelocityMps3', 'swayAreaM2ps4'] as const;

function analyzeSamples(samples: SampleTable) {
    return analyzeCapture(posturalModule, { samples });
}

/** The largest relative difference of the three metrics; NaN when a recording fails. */
function compareMetrics(first: SampleTable, second: SampleTable): number {
    const [actual, expected] = [first, second].map((samples) => analyzeSamples(samples).results);
    return Math.max(
        ...METRIC_KEYS.map((key) =>
            Math.abs((actual?.[key] ?? NaN) / (expected?.[key] ?? NaN) - 1),
        ),
    );
}

test.each([
    [1, 'low'],
    [2, 'moderate'],
    [4, 'high'],
])('%i times a sway of 0.3 m/s³ is %s risk', (swayScale, expectedLevel) => {
    const samples = generateStanding({ durationS, swayScale });

    expect(evaluateWithDefaults(posturalModule, { samples }).riskLevel).toBe(expectedLevel);
});

test('a harder stance has wider limits', () => {
    const samples = generateStanding({ durationS, swayScale: 2 });
    const params = posturalModule.paramsSchema.parse({ surface: 'foam' });

    expect(evaluateWithDefaults(posturalModule, { samples, params }).riskLevel).toBe('low');
});

test('the live values equal the saved results', () => {
    expect(measureSway(standing)?.metrics).toEqual(analyzeSamples(standing).results);
});

test.each([
    ['lies on a table', generateTablePhone({ durationS })],
    ['stands upright against a wall', generateStanding({ durationS, swayScale: 0 })],
    ['moves while within 20° of flat', rotateSamples(standing, [1, 0, 0], 1.15)],
])('a phone that %s was not worn', (_, samples) => {
    expect(analyzeSamples(samples)).toMatchObject({
        status: 'failed',
        failureReason: 'phoneNotWorn',
    });
});

test('4 s of signal is too short', () => {
    const samples = filterRows(standing, (timeS) => timeS < 4);

    expect(analyzeSamples(samples)).toMatchObject({ failureReason: 'recordingTooShort' });
});

test.each([
    ['gaps', filterRows(standing, (timeS) => timeS < 5 || timeS > 5.2)],
    ['lowSampleRate', filterRows(standing, (_, index) => index % 2 === 0)],
    ['largeMovement', generateStanding({ durationS, swayScale: 12 })],
])('stays valid with the flag %s', (flag, samples) => {
    const params = posturalModule.paramsSchema.parse({ sampleRateHz: 100 });

    expect(analyzeCapture(posturalModule, { samples, params })).toMatchObject({
        status: 'valid',
        qualityFlags: [flag],
    });
});

test('rotating the phone about any axis, short of lying flat, leaves the metrics unchanged', () => {
    const component = fc.integer({ min: -10, max: 10 });
    const axisArbitrary = fc.tuple(component, component, component);
    const property = fc.property(axisArbitrary, fc.nat(359), (axis, angleDeg) => {
        fc.pre(axis.some((value) => value !== 0));
        const rotated = rotateSamples(standing, axis, (angleDeg * Math.PI) / 180);
        fc.pre(Math.abs(computeMean(rotated.accZ)) < 9.81 * Math.cos((21 * Math.PI) / 180));

        expect(compareMetrics(rotated, standing)).toBeLessThan(1e-9);
    });

    fc.assert(property, { seed: 1, numRuns: 25 });
});

test('50 Hz, 100 Hz and jittered sampling of one motion agree within 3%', () => {
    const samplingArbitrary = fc.record({
        sampleRateHz: fc.constantFrom(50, 100),
        jitterRatio: fc.constantFrom(0, 0.2, 0.45),
    });
    const property = fc.property(fc.nat(), samplingArbitrary, (seed, sampling) => {
        const motion = { durationS, seed, noiseMps2: 0 };

        const difference = compareMetrics(
            generateStanding({ ...motion, ...sampling }),
            generateStanding(motion),
        );

        expect(difference).toBeLessThan(0.03);
    });

    fc.assert(property, { seed: 1, numRuns: 10 });
});
