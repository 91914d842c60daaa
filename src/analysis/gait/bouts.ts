import type { Computation } from '../computation';
import type { RhythmSignal } from './gait-signal';
import { splitSequence } from './runs';
import type { StepCandidate } from './step-candidates';
import { computeDotProduct } from '../signal/correlation';
import { computeMedian } from '../signal/statistics';

/** Each foot must repeat its step once. */
const MIN_BOUT_STEP_COUNT = 4;

const MIN_SIMILARITY = 0.5;

/** A step is judged with this many steps on each side, so a turn or a stumble stays in its bout. */
const NEIGHBOR_STEP_COUNT = 6;

/** Mean over the axes of the correlation between two steps, each centred on its candidate. */
function computeSimilarity({ axes }: RhythmSignal, first: StepCandidate, second: StepCandidate) {
    const firstIndex = Math.round(first.index);
    const secondIndex = firstIndex + Math.round(second.index - first.index);
    const radius = Math.round(first.strideLag / 4);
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

function splitIntoBouts(candidates: StepCandidate[]): StepCandidate[][] {
    return splitSequence(
        candidates,
        (previous, current) => current.index - previous.index > current.strideLag,
    ).filter((bout) => bout.length >= MIN_BOUT_STEP_COUNT);
}

/**
 * Groups the candidates into bouts of walking. In walking, a step resembles the next step of the
 * same foot; in handling, shaking or fidgeting it does not, and those candidates are dropped.
 */
export function* selectWalkingBouts(
    rhythm: RhythmSignal,
    candidates: StepCandidate[],
): Computation<StepCandidate[][]> {
    const steps: StepCandidate[] = [];
    for (const bout of splitIntoBouts(candidates)) {
        const similarities: number[] = [];
        for (let index = 2; index < bout.length; index++) {
            similarities.push(computeSimilarity(rhythm, bout[index - 2], bout[index]));
            yield bout[0].index / rhythm.loading.length;
        }
        for (const [index, step] of bout.entries()) {
            const startIndex = Math.max(index - 1 - NEIGHBOR_STEP_COUNT, 0);
            const nearby = similarities.slice(startIndex, index + NEIGHBOR_STEP_COUNT);
            if (computeMedian(nearby) >= MIN_SIMILARITY) {
                steps.push(step);
            }
            yield step.index / rhythm.loading.length;
        }
    }
    return splitIntoBouts(steps);
}
