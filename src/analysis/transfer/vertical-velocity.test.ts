import { FRAME_RATE_HZ } from './frames';
import { findHeightChanges, findProgressIndex } from './height-changes';
import { computeVerticalVelocity } from './vertical-velocity';

/** One sine period of acceleration, from 2 s to 3 s, lifts by amplitude / 2π. */
function measureLift(heightM: number, gravityMps2: number) {
    const y = Float64Array.from({ length: 5 * FRAME_RATE_HZ }, (_, index) => {
        const timeS = (index + 0.5) / FRAME_RATE_HZ;
        const amplitudeMps2 = timeS > 2 && timeS < 3 ? 2 * Math.PI * heightM : 0;
        return gravityMps2 + amplitudeMps2 * Math.sin(2 * Math.PI * timeS);
    });
    const zeros = new Float64Array(y.length);
    const velocityMps = computeVerticalVelocity(y, { x: zeros, y, z: zeros });
    return { velocityMps, changes: findHeightChanges(velocityMps) };
}

test.each([
    [0.4, 9.81],
    [0.4, 10.2],
    [-0.3, 9.5],
])('measures a lift of %p m when the sensor reads gravity as %p', (heightM, gravityMps2) => {
    const { changes } = measureLift(heightM, gravityMps2);

    expect(changes).toHaveLength(1);
    expect(Math.abs(changes[0].heightM / heightM - 1)).toBeLessThan(0.05);
});

test('a symmetric lift has covered half its height at half its time', () => {
    const { velocityMps, changes } = measureLift(0.4, 9.81);

    const frameIndex = findProgressIndex(velocityMps, changes[0], 0.5);

    expect((frameIndex + 0.5) / FRAME_RATE_HZ).toBeCloseTo(2.5, 2);
});

test('a phone at rest has no velocity, whatever its offset', () => {
    expect(measureLift(0, 10.3).velocityMps.every((value) => value === 0)).toBe(true);
});
