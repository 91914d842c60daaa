import { chooseDivergenceOptions, cutStrideWindows, fitDivergenceCurve } from './gait-exponent';

const createRun = (contactCount: number, startS = 0) =>
    Array.from({ length: contactCount }, (_, index) => startS + index / 2);

test.each([
    [60, 0],
    [61, 1],
    [120, 1],
    [121, 2],
])('a run of %i contacts holds %i windows', (contactCount, windowCount) => {
    expect(cutStrideWindows([createRun(contactCount)])).toHaveLength(windowCount);
});

test('starts a new window after a pause', () => {
    expect(cutStrideWindows([createRun(100), createRun(70, 60)])).toEqual([
        { startS: 0, endS: 30 },
        { startS: 60, endS: 90 },
    ]);
});

test('chooses half a step as the delay despite a strong harmonic', () => {
    const series = Float64Array.from({ length: 3000 }, (_, index) => {
        const strideAngle = (2 * Math.PI * index) / 100;
        return 9.81 + Math.sin(2 * strideAngle) + Math.sin(8 * strideAngle);
    });

    expect(chooseDivergenceOptions(series).delay).toBe(25);
});

test('fits the slope per stride', () => {
    const curve = Array.from({ length: 51 }, (_, lag) => -1 + 0.004 * lag);

    expect(fitDivergenceCurve(curve)).toEqual({
        slope: expect.closeTo(0.4, 9),
        intercept: expect.closeTo(-1, 9),
    });
});
