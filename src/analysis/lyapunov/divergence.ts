import { scaleProgress } from '../computation';
import type { Computation } from '../computation';
import { computeSquaredDistance, embedSeries } from './embedding';
import type { Embedding } from './embedding';
import { findNearestNeighbors, NO_NEIGHBOR } from './neighbors';

export interface DivergenceOptions {
    dimension: number;
    delay: number;
    /** Neighbours are more than this many samples apart. */
    minSeparation: number;
    maxLag: number;
}

/** Consecutive states whose neighbours are consecutive too. */
interface PairSequence {
    state: number;
    neighbor: number;
    pairCount: number;
}

/** By lag: the sum of ln(distance²) and the number of its terms. */
interface LagTotals {
    sums: Float64Array;
    counts: Float64Array;
}

const SEQUENCES_PER_STEP = 64;

function groupPairs(neighbors: Int32Array): PairSequence[] {
    const sequences: PairSequence[] = [];
    for (let state = 0, pairCount = 1; state < neighbors.length; state += pairCount) {
        const neighbor = neighbors[state];
        pairCount = 1;
        if (neighbor !== NO_NEIGHBOR) {
            while (neighbors[state + pairCount] === neighbor + pairCount) {
                pairCount += 1;
            }
            sequences.push({ state, neighbor, pairCount });
        }
    }
    return sequences;
}

/**
 * The pairs of a sequence follow the same two trajectories, so each distance along them is
 * computed once, and a moving sum over `pairCount` distances gives the total of each lag.
 */
function addSequence(
    { sums, counts }: LagTotals,
    embedding: Embedding,
    { state, neighbor, pairCount }: PairSequence,
): void {
    const { log } = Math;
    const length = pairCount + sums.length - 1;
    const logDistances = new Float64Array(length);
    let sum = 0;
    let count = 0;
    for (let offset = 0; offset < length; offset++) {
        const added = log(computeSquaredDistance(embedding, state + offset, neighbor + offset));
        logDistances[offset] = added;
        if (added > -Infinity) {
            sum += added;
            count += 1;
        }
        const lag = offset - pairCount + 1;
        if (lag >= 0) {
            sums[lag] += sum;
            counts[lag] += count;
            const removed = logDistances[lag];
            if (removed > -Infinity) {
                sum -= removed;
                count -= 1;
            }
        }
    }
}

/**
 * Mean ln(distance) between each state and its nearest neighbour at lags 0 to `maxLag`
 * (Rosenstein 1993). Its slope is the maximum Lyapunov exponent. Only states with `maxLag`
 * successors are paired. Zero distances are left out; a lag without any other is NaN.
 */
export function* computeDivergenceCurve(
    series: Float64Array,
    { dimension, delay, minSeparation, maxLag }: DivergenceOptions,
): Computation<number[]> {
    const embedding = embedSeries(series, dimension, delay);
    yield 0;
    const pairedCount = Math.max(embedding.stateCount - maxLag, 0);
    const search = findNearestNeighbors(embedding, pairedCount, minSeparation);
    const sequences = groupPairs(yield* scaleProgress(search, 0, 0.75));

    const totals = { sums: new Float64Array(maxLag + 1), counts: new Float64Array(maxLag + 1) };
    for (let index = 0; index < sequences.length; index++) {
        if (index % SEQUENCES_PER_STEP === 0) {
            yield 0.75 + (0.25 * index) / sequences.length;
        }
        addSequence(totals, embedding, sequences[index]);
    }
    return Array.from(totals.sums, (sum, lag) => sum / totals.counts[lag] / 2);
}
