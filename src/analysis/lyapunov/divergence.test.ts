import fc from 'fast-check';

import { computeDivergenceCurve } from './divergence';
import { embedSeries } from './embedding';
import { CHAOTIC_MAPS, estimateMapExponent } from '../../../dev/reference/chaotic-maps';
import { findNeighborsExhaustively } from '../../../dev/reference/exhaustive-neighbors';
import { runToCompletion } from '../computation';
import { computeMean } from '../signal/statistics';

const OPTIONS = { dimension: 2, delay: 3, minSeparation: 4, maxLag: 6 };

/** The definition: every pair at every lag, one distance at a time. */
function computeCurveDirectly(series: Float64Array): number[] {
    const { dimension, delay, minSeparation, maxLag } = OPTIONS;
    const embedding = embedSeries(series, dimension, delay);
    const pairedCount = embedding.stateCount - maxLag;
    const neighbors = [...findNeighborsExhaustively(embedding, pairedCount, minSeparation)];
    return Array.from({ length: maxLag + 1 }, (_, lag) => {
        const distances = neighbors.map((neighbor, state) =>
            Math.hypot(
                ...[lag, lag + delay].map((at) => series[state + at] - series[neighbor + at]),
            ),
        );
        return computeMean(distances.filter((distance) => distance > 0).map(Math.log));
    });
}

test('equals the mean log of the non-zero distances', () => {
    const noise = fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 60, maxLength: 120 });
    const property = fc.property(noise, (values) => {
        const series = Float64Array.from(values, (value, index) => 3 * (index % 9) + value);

        const curve = runToCompletion(computeDivergenceCurve(series, OPTIONS));

        expect(curve).toEqual(computeCurveDirectly(series).map((mean) => expect.closeTo(mean, 9)));
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
});

test('is NaN for a constant series', () => {
    const curve = runToCompletion(computeDivergenceCurve(new Float64Array(100), OPTIONS));

    expect(curve).toEqual(Array(7).fill(NaN));
});

// Five series keep the test quick; `npm run validate` holds the mean of 100 to 2%.
test.each(CHAOTIC_MAPS)('has the slope of the $name map within 5%', (map) => {
    expect(Math.abs(estimateMapExponent(map, 5) / map.exponent - 1)).toBeLessThan(0.05);
});
