/** Indices of the minimum and the maximum of each bucket, in order, so that no peak is lost. */
export function decimateMinMax(values: ArrayLike<number>, bucketCount: number): number[] {
    const count = values.length;
    const bucketSize = Math.max(Math.ceil(count / bucketCount), 1);
    const indices: number[] = [];
    for (let startIndex = 0; startIndex < count; startIndex += bucketSize) {
        const endIndex = Math.min(startIndex + bucketSize, count);
        let minIndex = startIndex;
        let maxIndex = startIndex;
        for (let index = startIndex + 1; index < endIndex; index++) {
            if (values[index] < values[minIndex]) {
                minIndex = index;
            } else if (values[index] > values[maxIndex]) {
                maxIndex = index;
            }
        }
        indices.push(Math.min(minIndex, maxIndex));
        if (minIndex !== maxIndex) {
            indices.push(Math.max(minIndex, maxIndex));
        }
    }
    return indices;
}
