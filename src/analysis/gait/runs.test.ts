import { countStrides, splitIntoRuns } from './runs';

test.each([
    [5, 1],
    [5.001, 2],
])('steps of 1 s with the next contact at %d s form %i runs', (timestampS, runCount) => {
    expect(splitIntoRuns([0, 1, 2, 3, timestampS])).toHaveLength(runCount);
});

test('counts no stride across a pause', () => {
    const runs = splitIntoRuns([0, 1, 2, 3, 10, 11, 12, 13, 14, 15]);

    expect(countStrides(runs)).toEqual({ strideCount: 3, longestRunStrideCount: 2 });
});

test('counts no strides without contacts', () => {
    expect(countStrides(splitIntoRuns([]))).toEqual({ strideCount: 0, longestRunStrideCount: 0 });
});
