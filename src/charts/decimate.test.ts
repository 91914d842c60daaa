import fc from 'fast-check';

import { decimateMinMax } from './decimate';

test('keeps both extremes, in order, with at most two points per bucket', () => {
    const property = fc.property(
        fc.array(fc.integer(), { minLength: 1, maxLength: 500, size: 'max' }),
        fc.integer({ min: 1, max: 50 }),
        (values, bucketCount) => {
            const indices = decimateMinMax(values, bucketCount);

            expect(indices.map((index) => values[index])).toEqual(
                expect.arrayContaining([Math.min(...values), Math.max(...values)]),
            );
            expect(indices).toEqual([...new Set(indices)].sort((first, second) => first - second));
            expect(indices.length).toBeLessThanOrEqual(2 * bucketCount);
        },
    );

    fc.assert(property, { seed: 1 });
});

test('keeps every one-sample peak of a 10-minute signal', () => {
    const values = new Float64Array(60_000);
    const peakIndices = [7, 12_345, 33_333, 59_999];
    peakIndices.forEach((index, order) => (values[index] = order % 2 === 0 ? 1 : -1));

    expect(decimateMinMax(values, 300)).toEqual(expect.arrayContaining(peakIndices));
});

test('leaves a short signal whole', () => {
    expect(decimateMinMax([3, 1, 2], 300)).toEqual([0, 1, 2]);
});
