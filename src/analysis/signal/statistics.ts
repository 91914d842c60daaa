export function computeMean(values: ArrayLike<number>): number {
    const count = values.length;
    let sum = 0;
    for (let index = 0; index < count; index++) {
        sum += values[index];
    }
    return sum / count;
}

/** Sample covariance, with n − 1 in the denominator. */
export function computeCovariance(first: ArrayLike<number>, second: ArrayLike<number>): number {
    const count = first.length;
    const firstMean = computeMean(first);
    const secondMean = first === second ? firstMean : computeMean(second);
    let sum = 0;
    for (let index = 0; index < count; index++) {
        sum += (first[index] - firstMean) * (second[index] - secondMean);
    }
    return sum / (count - 1);
}

export function computeVariance(values: ArrayLike<number>): number {
    return computeCovariance(values, values);
}

export function computeMedian(values: ArrayLike<number>): number {
    const sorted = Float64Array.from(values).sort();
    const middle = sorted.length >> 1;
    return sorted.length % 2 === 1 ? sorted[middle] : (sorted[middle - 1] + sorted[middle]) / 2;
}
