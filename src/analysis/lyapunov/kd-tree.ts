import type { Embedding } from './embedding';

export interface KdNode {
    /** The states of a leaf; null in a branch. */
    states: number[] | null;
    /** States of `lower` have a coordinate on `axis` below `splitValue`; those of `upper` do not. */
    axis: number;
    splitValue: number;
    lower: KdNode | null;
    upper: KdNode | null;
}

const MAX_LEAF_SIZE = 10;

/** The spread of a node is estimated from about this many of its states. */
const SPREAD_SAMPLE_SIZE = 16;

/** The axis with the widest spread and the middle of that spread. */
function chooseSplit({ coordinates, dimension }: Embedding, states: number[]) {
    const count = states.length;
    const increment = Math.ceil(count / SPREAD_SAMPLE_SIZE);
    let split = { axis: 0, splitValue: 0, spread: -1 };
    for (let axis = 0; axis < dimension; axis++) {
        let min = Infinity;
        let max = -Infinity;
        for (let index = 0; index < count; index += increment) {
            const value = coordinates[states[index] * dimension + axis];
            min = value < min ? value : min;
            max = value > max ? value : max;
        }
        if (max - min > split.spread) {
            split = { axis, splitValue: (min + max) / 2, spread: max - min };
        }
    }
    return split;
}

/** Builds a k-d tree over `states`. The choice of splits affects the search's speed only. */
export function buildKdTree(embedding: Embedding, states: number[]): KdNode {
    const count = states.length;
    if (count > MAX_LEAF_SIZE) {
        const { coordinates, dimension } = embedding;
        const { axis, splitValue } = chooseSplit(embedding, states);
        const lowerStates: number[] = [];
        const upperStates: number[] = [];
        for (let index = 0; index < count; index++) {
            const state = states[index];
            const isLower = coordinates[state * dimension + axis] < splitValue;
            (isLower ? lowerStates : upperStates).push(state);
        }
        if (lowerStates.length > 0 && upperStates.length > 0) {
            const lower = buildKdTree(embedding, lowerStates);
            const upper = buildKdTree(embedding, upperStates);
            return { states: null, axis, splitValue, lower, upper };
        }
    }
    return { states, axis: 0, splitValue: 0, lower: null, upper: null };
}
