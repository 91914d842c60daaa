import { createSampleTable } from './samples';
import { checkSensor } from './sensor-check';
import { filterRows } from '../../dev/signals/perturb';
import { sampleMotion } from '../../dev/signals/sampling';

function generateRest(options = {}) {
    return sampleMotion(() => ({ accX: 0, accY: 0, accZ: 9.81 }), 5, options);
}

test('measures the rate and the noise of a phone lying flat', () => {
    expect(checkSensor(generateRest({ noiseMps2: 0.01 }), 100)).toMatchObject({
        verdict: 'fit',
        measuredRateHz: expect.closeTo(100),
        gapCount: 0,
        hasGyroscope: false,
        noise: { rmsMps2: expect.closeTo(0.01, 3), jitterMs: expect.closeTo(0) },
    });
});

test.each([
    ['under 80% of the rate', generateRest({ sampleRateHz: 60 }), 'limited'],
    ['a gap', filterRows(generateRest(), (timeS) => timeS < 2 || timeS > 2.2), 'limited'],
    ['ten times the noise', generateRest({ noiseMps2: 0.1 }), 'noisy'],
    ['5 Hz', generateRest({ sampleRateHz: 5 }), 'unfit'],
    ['no samples', createSampleTable(0), 'unfit'],
])('judges a sensor with %s', (_, samples, expected) => {
    expect(checkSensor(samples, 100).verdict).toBe(expected);
});
