import type { Computation } from '../computation';
import type { RhythmSignal } from './gait-signal';
import { splitSequence } from './runs';
import type { StepCandidate } from './step-candidates';
import { computeDotProduct } from '../signal/correlation';
import { computeMedian } from '../signal/statistics';

interface RatedStep extends StepCandidate {
    /** Of the stride around this step to the adjacent stride, from −1 to 1. */
    similarity: number;
}

/** Each foot must repeat its step once. */
const MIN_BOUT_STEP_COUNT = 4;

/** Within longer irregular motion, fewer steps than this can resemble each other by chance. */
const MIN_EMBEDDED_STEP_COUNT = 12;

/** Least median similarity of a bout, its first and last step aside. Unrelated movements average 0. */
const MIN_BOUT_SIMILARITY = 0.5;

/** Least median similarity around each step: lower, so a turn or a stumble stays in its bout. */
const MIN_LOCAL_SIMILARITY = 0.3;
const LOCAL_RADIUS_STEPS = 6;

/** Mean over the axes of 2·Σab / (Σa² + Σb²), for the stretches a and b around two indices. */
function compareWaveforms(
    axes: Float64Array[],
    firstIndex: number,
    secondIndex: number,
    radius: number,
): number {
    const leadLength = Math.min(radius, firstIndex);
    const length = leadLength + Math.min(radius + 1, axes[0].length - secondIndex);
    const firstStart = firstIndex - leadLength;
    const secondStart = secondIndex - leadLength;

    let sum = 0;
    for (const values of axes) {
        const firstEnergy = computeDotProduct(values, firstStart, values, firstStart, length);
        const secondEnergy = computeDotProduct(values, secondStart, values, secondStart, length);
        const product = computeDotProduct(values, firstStart, values, secondStart, length);
        sum += product === 0 ? 0 : (2 * product) / (firstEnergy + secondEnergy);
    }
    return sum / axes.length;
}

/** Compares the strides centred on two candidates, at the better of the two nearest whole lags. */
function computeSimilarity({ axes }: RhythmSignal, first: StepCandidate, second: StepCandidate) {
    const firstIndex = Math.round(first.index);
    const secondIndex = firstIndex + Math.floor(second.index - first.index);
    const radius = Math.round(first.strideLag / 2);
    return Math.max(
        compareWaveforms(axes, firstIndex, secondIndex, radius),
        compareWaveforms(axes, firstIndex, secondIndex + 1, radius),
    );
}

function splitIntoBouts<Step extends StepCandidate>(steps: Step[]): Step[][] {
    return splitSequence(
        steps,
        (previous, current) => current.index - previous.index > current.strideLag,
    ).filter((bout) => bout.length >= MIN_BOUT_STEP_COUNT);
}

function computeMedianSimilarity(steps: RatedStep[]): number {
    return computeMedian(steps.map(({ similarity }) => similarity));
}

/** The stretches of an unbroken sequence of candidates in which the strides repeat. */
function extractWalking(steps: RatedStep[]): RatedStep[][] {
    const repeatedSteps = steps.filter((_, index) => {
        const startIndex = Math.max(index - LOCAL_RADIUS_STEPS, 0);
        const nearbySteps = steps.slice(startIndex, index + LOCAL_RADIUS_STEPS + 1);
        return computeMedianSimilarity(nearbySteps) >= MIN_LOCAL_SIMILARITY;
    });
    const minStepCount = Math.min(steps.length / 2, MIN_EMBEDDED_STEP_COUNT);
    return splitIntoBouts(repeatedSteps).filter(
        (bout) =>
            bout.length >= minStepCount &&
            computeMedianSimilarity(bout.slice(1, -1)) >= MIN_BOUT_SIMILARITY,
    );
}

/**
 * Groups the candidates into bouts of walking. In walking, each stride resembles the next one; in
 * handling, shaking or fidgeting it does not, and those candidates are dropped.
 */
export function* selectWalkingBouts(
    rhythm: RhythmSignal,
    candidates: StepCandidate[],
): Computation<StepCandidate[][]> {
    const walkingBouts: StepCandidate[][] = [];
    for (const bout of splitIntoBouts(candidates)) {
        const progress = bout[0].index / rhythm.loading.length;
        const ratedSteps: RatedStep[] = [];
        for (const [index, step] of bout.entries()) {
            const pairIndex = Math.min(Math.max(index - 1, 0), bout.length - 3);
            const similarity = computeSimilarity(rhythm, bout[pairIndex], bout[pairIndex + 2]);
            ratedSteps.push({ ...step, similarity });
            yield progress;
        }
        walkingBouts.push(...extractWalking(ratedSteps));
        yield progress;
    }
    return walkingBouts;
}
