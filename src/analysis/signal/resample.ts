import type { Timeline } from './timeline';

export const GRID_RATE_HZ = 100;

/** Linearly interpolates one column onto a 100 Hz grid that starts at the first timestamp. */
export function resampleColumn(
    column: Float64Array,
    { rowIndices, timestampsS }: Timeline,
): Float64Array {
    const lastIndex = timestampsS.length - 1;
    const startS = timestampsS[0];
    const gridLength = Math.floor((timestampsS[lastIndex] - startS) * GRID_RATE_HZ + 1e-6) + 1;
    const resampled = new Float64Array(gridLength);

    let rightIndex = 1;
    let leftS = startS;
    let rightS = timestampsS[1];
    let leftValue = column[rowIndices[0]];
    let rightValue = column[rowIndices[1]];
    for (let gridIndex = 0; gridIndex < gridLength; gridIndex++) {
        const gridS = startS + gridIndex / GRID_RATE_HZ;
        while (rightS < gridS && rightIndex < lastIndex) {
            rightIndex += 1;
            leftS = rightS;
            leftValue = rightValue;
            rightS = timestampsS[rightIndex];
            rightValue = column[rowIndices[rightIndex]];
        }
        resampled[gridIndex] =
            leftValue + ((rightValue - leftValue) * (gridS - leftS)) / (rightS - leftS);
    }
    return resampled;
}
