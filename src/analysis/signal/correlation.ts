/** Σ first[firstStart + i] · second[secondStart + i] for i in [0, length). */
export function computeDotProduct(
    first: Float64Array,
    firstStart: number,
    second: Float64Array,
    secondStart: number,
    length: number,
): number {
    const firstEnd = firstStart + length;
    let sum = 0;
    for (let index = firstStart, other = secondStart; index < firstEnd; index++, other++) {
        sum += first[index] * second[other];
    }
    return sum;
}

/** Σ values[i] · values[i + lag]: the autocovariance of a zero-mean signal, not yet divided. */
export function computeLagProduct(values: Float64Array, lag: number): number {
    return computeDotProduct(values, 0, values, lag, values.length - lag);
}
