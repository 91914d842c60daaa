import { dynamicModule } from './dynamic';
import { analyzeCapture, createCapture } from '../../../dev/signals/capture';
import { generateTablePhone } from '../../../dev/signals/standing';
import { generateWalk, WALK_VARIABILITY } from '../../../dev/signals/walking';
import type { WalkOptions } from '../../../dev/signals/walking';
import { fitDivergenceCurve } from '../lyapunov/gait-exponent';
import { sliceSamples } from '../samples';

function analyzeWalk(options: WalkOptions) {
    const { samples } = generateWalk({ sampleRateHz: 50, ...options });
    return analyzeCapture(dynamicModule, { samples });
}

describe('a walk of 63 strides', () => {
    const { samples } = generateWalk({ durationS: 70.4, sampleRateHz: 50 });
    const outcome = analyzeCapture(dynamicModule, { samples });
    const { lyapunovExponent, divergenceCurve } = outcome.results!;

    test('is valid with two windows', () => {
        expect(outcome).toMatchObject({
            status: 'valid',
            results: { stepCount: 128, strideCount: 63, windowCount: 2, omissionReasons: {} },
            qualityFlags: [],
        });
    });

    test('has an exponent in the low-risk band', () => {
        expect(lyapunovExponent).toBeGreaterThan(0.3);
        expect(lyapunovExponent).toBeLessThan(0.55);
    });

    test('stores a curve of 51 lags whose slope is the exponent', () => {
        expect(divergenceCurve).toHaveLength(51);
        expect(fitDivergenceCurve(divergenceCurve!).slope).toBeCloseTo(lyapunovExponent!, 3);
    });

    test('has results that survive JSON and their schema', () => {
        const storedResults = JSON.parse(JSON.stringify(outcome.results));

        expect(dynamicModule.resultsSchema.parse(storedResults)).toEqual(outcome.results);
    });

    test('reports progress that never decreases and ends near 1', () => {
        const progress = [...dynamicModule.analyze(createCapture(dynamicModule, { samples }))];

        expect(progress.filter((value, index) => value < progress[index - 1] - 1e-9)).toEqual([]);
        expect(progress.at(-1)).toBeCloseTo(1, 1);
    });

    test.each([
        [33, { failureReason: 'recordingTooShort', results: { strideCount: 29 } }],
        [33.6, { status: 'valid', results: { strideCount: 30 }, qualityFlags: ['singleWindow'] }],
    ])('stopped at %d s gives %j', (endS, expected) => {
        const shortSamples = sliceSamples(samples, 0, endS * 50);

        expect(analyzeCapture(dynamicModule, { samples: shortSamples })).toMatchObject(expected);
    });
});

test('gives a highly variable walk an exponent in the high-risk band', () => {
    const { results } = analyzeWalk({ durationS: 36, variability: WALK_VARIABILITY.high });

    expect(results?.lyapunovExponent).toBeGreaterThan(0.61);
});

test('names the pauses when there are 30 strides but no unbroken window', () => {
    expect(analyzeWalk({ durationS: 44, standingIntervalsS: [[19.8, 24.2]] })).toMatchObject({
        status: 'failed',
        failureReason: 'tooManyPauses',
        results: { strideCount: 34, longestRunStrideCount: 17 },
    });
});

test('gives a phone on a table no steps and no exponent', () => {
    const samples = generateTablePhone({ durationS: 40, sampleRateHz: 50 });

    const outcome = analyzeCapture(dynamicModule, { samples });

    expect(outcome).toMatchObject({ status: 'failed', results: { stepCount: 0, strideCount: 0 } });
    expect(outcome.results?.lyapunovExponent).toBeUndefined();
});

test('fails a 10 Hz recording', () => {
    expect(analyzeWalk({ durationS: 40, sampleRateHz: 10 })).toMatchObject({
        status: 'failed',
        failureReason: 'sampleRateTooLow',
    });
});
