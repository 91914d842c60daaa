import type { Computation } from '../computation';
import { computeSquaredDistance } from './embedding';
import type { Embedding } from './embedding';
import { buildKdTree } from './kd-tree';
import type { KdNode } from './kd-tree';

export const NO_NEIGHBOR = -1;

const QUERIES_PER_STEP = 128;

/** Returns a function that finds the nearest state, given a guess that only speeds it up. */
function createSearch(embedding: Embedding, root: KdNode, minSeparation: number) {
    const { coordinates, dimension } = embedding;
    let query = 0;
    let nearest = NO_NEIGHBOR;
    let nearestDistance = Infinity;

    function searchLeaf(states: number[]): void {
        const values = coordinates;
        const axisCount = dimension;
        const queryStart = query * axisCount;
        const queryEnd = queryStart + axisCount;
        const minExcluded = query - minSeparation;
        const maxExcluded = query + minSeparation;
        const count = states.length;
        let limit = nearestDistance;
        for (let index = 0; index < count; index++) {
            const state = states[index];
            if (state >= minExcluded && state <= maxExcluded) {
                continue;
            }
            // `computeSquaredDistance`, abandoned as soon as the partial sum exceeds the limit.
            let distance = 0;
            let queryOffset = queryStart;
            let offset = state * axisCount;
            do {
                const difference = values[queryOffset++] - values[offset++];
                distance += difference * difference;
            } while (distance <= limit && queryOffset < queryEnd);
            if (distance < limit || (distance === limit && state < nearest)) {
                nearest = state;
                nearestDistance = limit = distance;
            }
        }
    }

    function searchNode(node: KdNode): void {
        if (node.states) {
            searchLeaf(node.states);
            return;
        }
        const offset = coordinates[query * dimension + node.axis] - node.splitValue;
        searchNode((offset < 0 ? node.lower : node.upper)!);
        if (offset * offset <= nearestDistance) {
            searchNode((offset < 0 ? node.upper : node.lower)!);
        }
    }

    return (state: number, guess: number): number => {
        query = state;
        nearest = guess;
        nearestDistance =
            guess === NO_NEIGHBOR ? Infinity : computeSquaredDistance(embedding, state, guess);
        searchNode(root);
        return nearest;
    };
}

/**
 * For each of the first `stateCount` states, finds the exact Euclidean nearest neighbour among
 * those of them that are more than `minSeparation` samples away. A tie goes to the earliest state.
 *
 * Neighbouring trajectories stay close, so the successor of the previous state's neighbour is a
 * tight first bound, and the k-d tree search skips most of the tree.
 */
export function* findNearestNeighbors(
    embedding: Embedding,
    stateCount: number,
    minSeparation: number,
): Computation<Int32Array> {
    const states = Array.from({ length: stateCount }, (_, state) => state);
    const search = createSearch(embedding, buildKdTree(embedding, states), minSeparation);
    const neighbors = new Int32Array(stateCount);
    let guess = NO_NEIGHBOR;
    for (let state = 0; state < stateCount; state++) {
        if (state % QUERIES_PER_STEP === 0) {
            yield state / stateCount;
        }
        const neighbor = search(state, guess);
        neighbors[state] = neighbor;
        guess = neighbor !== NO_NEIGHBOR && neighbor + 1 < stateCount ? neighbor + 1 : NO_NEIGHBOR;
    }
    return neighbors;
}
