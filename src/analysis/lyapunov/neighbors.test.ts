import fc from 'fast-check';

import { embedSeries } from './embedding';
import { findNearestNeighbors, NO_NEIGHBOR } from './neighbors';
import { findNeighborsExhaustively } from '../../../dev/reference/exhaustive-neighbors';
import { runToCompletion } from '../computation';

test.each([
    ['real values', fc.double({ min: -10, max: 10, noNaN: true })],
    ['evenly spread values', fc.noBias(fc.integer({ min: -1e6, max: 1e6 }))],
    ['values with many ties', fc.integer({ min: 0, max: 2 })],
])('equals the exhaustive search on %s', (_, value) => {
    const property = fc.property(
        fc.array(value, { maxLength: 250, size: 'max' }),
        fc.integer({ min: 1, max: 5 }),
        fc.integer({ min: 1, max: 4 }),
        fc.integer({ min: 0, max: 50 }),
        (values, dimension, delay, minSeparation) => {
            const embedding = embedSeries(Float64Array.from(values), dimension, delay);
            const { stateCount } = embedding;

            const search = findNearestNeighbors(embedding, stateCount, minSeparation);

            expect(runToCompletion(search).join()).toBe(
                findNeighborsExhaustively(embedding, stateCount, minSeparation).join(),
            );
        },
    );
    fc.assert(property, { seed: 1, numRuns: 60 });
});

test('pairs only states that are more than minSeparation apart', () => {
    const embedding = embedSeries(Float64Array.of(0, 1, 2, 3), 1, 1);

    const neighbors = runToCompletion(findNearestNeighbors(embedding, 4, 2));

    expect([...neighbors]).toEqual([3, NO_NEIGHBOR, NO_NEIGHBOR, 0]);
});
