import { computeCovariance, computeMedian, computeVariance } from './statistics';

test('divides the variance by n − 1', () => {
    expect(computeVariance([2, 4, 4, 4, 5, 5, 7, 9])).toBeCloseTo(32 / 7);
});

test('gives a negative covariance for opposite trends', () => {
    expect(computeCovariance([1, 2, 3], [6, 4, 2])).toBe(-2);
});

test.each([
    [[10, 2, 9], 9],
    [[10, 2, 9, 1], 5.5],
    [[], NaN],
])('the median of %j is %d', (values, median) => {
    expect(computeMedian(values)).toBe(median);
});
