import { runToCompletion } from '@/analysis/computation';
import { computeDivergenceCurve } from '@/analysis/lyapunov/divergence';
import { fitLine } from '@/analysis/lyapunov/line-fit';
import { computeMean } from '@/analysis/signal/statistics';

interface ChaoticMap {
    name: string;
    /** The maximum Lyapunov exponent in theory, per iteration. */
    exponent: number;
    /** Neighbours diverge exponentially up to this lag. */
    maxLag: number;
    getNextValue(current: number, previous: number): number;
}

export const CHAOTIC_MAPS: ChaoticMap[] = [
    { name: 'Logistic', exponent: Math.LN2, maxLag: 5, getNextValue: (x) => 4 * x * (1 - x) },
    {
        name: 'Hénon',
        exponent: 0.419,
        maxLag: 8,
        getNextValue: (x, previous) => 1 - 1.4 * x * x + 0.3 * previous,
    },
];

const TRANSIENT_LENGTH = 100;
const SERIES_LENGTH = 2000;

/** The Hénon estimate of a single series has a standard deviation of 2%. */
const SERIES_COUNT = 100;

/** Mean exponent of consecutive series of one orbit, by the code that analyses gait. */
export function estimateMapExponent(
    { getNextValue, maxLag }: ChaoticMap,
    seriesCount = SERIES_COUNT,
): number {
    const orbit = new Float64Array(TRANSIENT_LENGTH + seriesCount * SERIES_LENGTH).fill(0.1);
    for (let index = 2; index < orbit.length; index++) {
        orbit[index] = getNextValue(orbit[index - 1], orbit[index - 2]);
    }
    const options = { dimension: 2, delay: 1, minSeparation: 10, maxLag };
    const exponents = Array.from({ length: seriesCount }, (_, index) => {
        const startIndex = TRANSIENT_LENGTH + index * SERIES_LENGTH;
        const series = orbit.subarray(startIndex, startIndex + SERIES_LENGTH);
        return fitLine(runToCompletion(computeDivergenceCurve(series, options))).slope;
    });
    return computeMean(exponents);
}
