import fc from 'fast-check';

import { resampleColumn } from './resample';
import { buildTimeline } from './timeline';
import { mapColumns } from '../samples';

function createSamples(timestampsS: number[]) {
    return mapColumns((column) => Float64Array.from(timestampsS, (t) => (column === 't' ? t : 0)));
}

test('orders rows by time and keeps the first of a repeated timestamp', () => {
    const { rowIndices } = buildTimeline(createSamples([0.02, 0, 0.01, 0.01]));

    expect([...rowIndices]).toEqual([1, 2, 0]);
});

test('drops rows with a non-finite time or acceleration', () => {
    const samples = createSamples([0, NaN, 0.02, 0.03, 0.04]);
    samples.accX[2] = Infinity;
    samples.accZ[3] = NaN;

    expect([...buildTimeline(samples).rowIndices]).toEqual([0, 4]);
});

test.each([
    [1, 3],
    [1.01, 2],
])('a first row %d s before the second leaves %i of 3 rows', (gapS, rowCount) => {
    expect(buildTimeline(createSamples([0, gapS, gapS + 0.01])).rowIndices).toHaveLength(rowCount);
});

test('resamples a linear signal exactly, whatever the order and spacing of its rows', () => {
    const timestampsMs = fc.uniqueArray(fc.integer({ min: 0, max: 1000 }), { minLength: 2 });
    const property = fc.property(timestampsMs, (timesMs) => {
        const samples = createSamples(timesMs.map((timeMs) => timeMs / 1000));
        const startMs = Math.min(...timesMs);
        const length = Math.floor((Math.max(...timesMs) - startMs) / 10) + 1;

        const resampled = resampleColumn(samples.t, buildTimeline(samples));

        expect([...resampled]).toEqual(
            Array.from({ length }, (_, index) => expect.closeTo(startMs / 1000 + index / 100, 9)),
        );
    });
    fc.assert(property, { seed: 1 });
});
