import { computeMean } from './statistics';

export function subtractMean(values: Float64Array): Float64Array {
    const mean = computeMean(values);
    const count = values.length;
    const centered = new Float64Array(count);
    for (let index = 0; index < count; index++) {
        centered[index] = values[index] - mean;
    }
    return centered;
}

/** Indices of the local maxima. The first and the last value are never one. */
export function findPeakIndices(values: ArrayLike<number>): number[] {
    const lastIndex = values.length - 1;
    const peakIndices: number[] = [];
    for (let index = 1; index < lastIndex; index++) {
        if (values[index] > values[index - 1] && values[index] >= values[index + 1]) {
            peakIndices.push(index);
        }
    }
    return peakIndices;
}

/** Fractional index of the vertex of the parabola through a maximum and its two neighbours. */
export function interpolatePeak(values: ArrayLike<number>, peakIndex: number): number {
    const before = values[peakIndex - 1];
    const after = values[peakIndex + 1];
    const curvature = before - 2 * values[peakIndex] + after;
    return curvature < 0 ? peakIndex + (before - after) / (2 * curvature) : peakIndex;
}
