import type { Embedding } from '@/analysis/lyapunov/embedding';
import { NO_NEIGHBOR } from '@/analysis/lyapunov/neighbors';

/**
 * The definition that `findNearestNeighbors` must equal, and the baseline of its benchmark: each
 * state is compared with every other.
 */
export function findNeighborsExhaustively(
    { coordinates, dimension }: Embedding,
    stateCount: number,
    minSeparation: number,
): Int32Array {
    const neighbors = new Int32Array(stateCount).fill(NO_NEIGHBOR);
    for (let query = 0; query < stateCount; query++) {
        const queryStart = query * dimension;
        let nearestDistance = Infinity;
        for (let state = 0; state < stateCount; state++) {
            if (state >= query - minSeparation && state <= query + minSeparation) {
                continue;
            }
            const stateStart = state * dimension;
            let distance = 0;
            for (let axis = 0; axis < dimension; axis++) {
                const difference = coordinates[queryStart + axis] - coordinates[stateStart + axis];
                distance += difference * difference;
            }
            if (distance < nearestDistance) {
                nearestDistance = distance;
                neighbors[query] = state;
            }
        }
    }
    return neighbors;
}
