import { computeMedian } from '../signal/statistics';

/** A step interval over this multiple of the median is a pause. */
const PAUSE_RATIO = 2;

/** Splits a sequence between every two consecutive items for which `isBoundary` holds. */
export function splitSequence<Item>(
    items: Item[],
    isBoundary: (previous: Item, current: Item) => boolean,
): Item[][] {
    const groups: Item[][] = [];
    items.forEach((item, index) => {
        if (index === 0 || isBoundary(items[index - 1], item)) {
            groups.push([]);
        }
        groups[groups.length - 1].push(item);
    });
    return groups;
}

/** Times from each contact to the one `stepCount` later: step times for 1, stride times for 2. */
export function computeIntervalsS(timestampsS: number[], stepCount: number): number[] {
    return timestampsS.slice(stepCount).map((timestampS, index) => timestampS - timestampsS[index]);
}

/** Splits contact times at the pauses. A run is a sequence of contacts without a pause. */
export function splitIntoRuns(timestampsS: number[]): number[][] {
    const maxIntervalS = PAUSE_RATIO * computeMedian(computeIntervalsS(timestampsS, 1));
    return splitSequence(timestampsS, (previousS, currentS) => currentS - previousS > maxIntervalS);
}

/** Counts complete, non-overlapping strides: n strides span 2n + 1 contacts. */
export function countStrides(runs: number[][]) {
    const counts = runs.map((run) => (run.length - 1) >> 1);
    return {
        strideCount: counts.reduce((sum, count) => sum + count, 0),
        longestRunStrideCount: Math.max(0, ...counts),
    };
}
