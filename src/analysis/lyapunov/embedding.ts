/** States of a delay embedding, by row: state `i` is `coordinates[i·dimension, (i+1)·dimension)`. */
export interface Embedding {
    coordinates: Float64Array;
    dimension: number;
    stateCount: number;
}

/** State `i` is (series[i], series[i + delay], ..., series[i + (dimension − 1)·delay]). */
export function embedSeries(series: Float64Array, dimension: number, delay: number): Embedding {
    const stateCount = Math.max(series.length - (dimension - 1) * delay, 0);
    const coordinates = new Float64Array(stateCount * dimension);
    for (let state = 0, offset = 0; state < stateCount; state++) {
        for (let axis = 0; axis < dimension; axis++) {
            coordinates[offset++] = series[state + axis * delay];
        }
    }
    return { coordinates, dimension, stateCount };
}

export function computeSquaredDistance(
    { coordinates, dimension }: Embedding,
    firstState: number,
    secondState: number,
): number {
    let firstOffset = firstState * dimension;
    let secondOffset = secondState * dimension;
    let sum = 0;
    for (const endOffset = firstOffset + dimension; firstOffset < endOffset;) {
        const difference = coordinates[firstOffset++] - coordinates[secondOffset++];
        sum += difference * difference;
    }
    return sum;
}
