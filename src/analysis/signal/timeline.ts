import type { SampleTable } from '../samples';

/** The usable rows of a sample table, in strictly increasing time. */
export interface Timeline {
    rowIndices: Uint32Array;
    timestampsS: Float64Array;
}

const STALE_SAMPLE_GAP_S = 1;

function sortByTime(rowIndices: Uint32Array, timestampsS: Float64Array): Uint32Array {
    const sorted = Array.from(rowIndices).sort(
        (first, second) => timestampsS[first] - timestampsS[second] || first - second,
    );
    return Uint32Array.from(
        sorted.filter(
            (rowIndex, index) =>
                index === 0 || timestampsS[rowIndex] !== timestampsS[sorted[index - 1]],
        ),
    );
}

/**
 * Orders the rows by `t` and drops those with a non-finite time or acceleration, those that repeat
 * a timestamp, and a first row that precedes the second by more than 1 s.
 */
export function buildTimeline({ t, accX, accY, accZ }: SampleTable): Timeline {
    const rowCount = t.length;
    let rowIndices: Uint32Array = new Uint32Array(rowCount);
    let timestampsS: Float64Array = new Float64Array(rowCount);
    let finiteCount = 0;
    let previousS = -Infinity;
    let isIncreasing = true;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
        const timestampS = t[rowIndex];
        const sum = timestampS + accX[rowIndex] + accY[rowIndex] + accZ[rowIndex];
        if (sum > -Infinity && sum < Infinity) {
            isIncreasing = isIncreasing && timestampS > previousS;
            previousS = timestampS;
            rowIndices[finiteCount] = rowIndex;
            timestampsS[finiteCount++] = timestampS;
        }
    }

    rowIndices = rowIndices.subarray(0, finiteCount);
    timestampsS = timestampsS.subarray(0, finiteCount);
    if (!isIncreasing) {
        rowIndices = sortByTime(rowIndices, t);
        timestampsS = Float64Array.from(rowIndices, (rowIndex) => t[rowIndex]);
    }

    const startIndex = timestampsS[1] - timestampsS[0] > STALE_SAMPLE_GAP_S ? 1 : 0;
    return {
        rowIndices: rowIndices.subarray(startIndex),
        timestampsS: timestampsS.subarray(startIndex),
    };
}
