import type { Computation } from '../computation';
import { getRhythmTimeS, RHYTHM_RATE_HZ } from './gait-signal';
import type { GaitSignal } from './gait-signal';
import type { StepCandidate } from './step-candidates';
import { computeDotProduct } from '../signal/correlation';
import { GRID_RATE_HZ } from '../signal/resample';
import { interpolatePeak, subtractMean } from '../signal/series';

/** Loading peaks during double support, the first 10-15% of a stride after a contact. */
const LOADING_DELAY_STRIDES = 0.08;

/** Half the length of the waveform that is compared, and the largest correction. */
const WAVEFORM_RADIUS_STRIDES = 0.13;
const MAX_SHIFT_STRIDES = 0.06;

/** A template averages the same foot's contacts up to this many strides away. */
const TEMPLATE_STRIDE_COUNT = 4;

/** Contact time in seconds since the first sample, to within a few tens of milliseconds. */
function estimateContactTimeS({ index, strideLag }: StepCandidate): number {
    return Math.max(getRhythmTimeS(index - LOADING_DELAY_STRIDES * strideLag), 0);
}

function buildTemplate(values: Float64Array, centerIndices: number[], radius: number) {
    const length = 2 * radius + 1;
    const template = new Float64Array(length);
    for (const centerIndex of centerIndices) {
        const startIndex = centerIndex - radius;
        for (let offset = 0; offset < length; offset++) {
            template[offset] += values[startIndex + offset];
        }
    }
    return subtractMean(template);
}

function alignContact(signal: GaitSignal, bout: StepCandidate[], stepIndex: number): number {
    const strideLength = (bout[stepIndex].strideLag * GRID_RATE_HZ) / RHYTHM_RATE_HZ;
    const radius = Math.round(WAVEFORM_RADIUS_STRIDES * strideLength);
    const maxShift = Math.round(MAX_SHIFT_STRIDES * strideLength);
    const getGridIndex = (step: StepCandidate) =>
        Math.round(estimateContactTimeS(step) * GRID_RATE_HZ);
    const hasContext = (gridIndex: number) =>
        gridIndex >= radius + maxShift && gridIndex + radius + maxShift < signal.vertical.length;

    const centerIndex = getGridIndex(bout[stepIndex]);
    if (!hasContext(centerIndex)) {
        return estimateContactTimeS(bout[stepIndex]);
    }

    const firstStepIndex = Math.max(stepIndex - 2 * TEMPLATE_STRIDE_COUNT, stepIndex % 2);
    const sameFootIndices = bout
        .slice(firstStepIndex, stepIndex + 2 * TEMPLATE_STRIDE_COUNT + 1)
        .filter((_, index) => index % 2 === 0)
        .map(getGridIndex)
        .filter(hasContext);

    const scores = new Array<number>(2 * maxShift + 1).fill(0);
    for (const values of [signal.vertical, signal.anteroposterior]) {
        const template = buildTemplate(values, sameFootIndices, radius);
        const startIndex = centerIndex - radius - maxShift;
        for (let shift = 0; shift < scores.length; shift++) {
            scores[shift] += computeDotProduct(
                values,
                startIndex + shift,
                template,
                0,
                template.length,
            );
        }
    }
    const bestShift = interpolatePeak(scores, scores.indexOf(Math.max(...scores))) - maxShift;
    return (centerIndex + bestShift) / GRID_RATE_HZ;
}

/**
 * Times each contact, in seconds since the first sample. The waveform of a contact differs between
 * people and between feet, so no single peak marks it reliably; but one foot repeats its own. Each
 * contact moves to where the signal best matches the mean of that foot's neighbouring contacts.
 */
export function* alignContacts(
    signal: GaitSignal,
    bouts: StepCandidate[][],
): Computation<number[]> {
    const timesS: number[] = [];
    for (const bout of bouts) {
        for (let stepIndex = 0; stepIndex < bout.length; stepIndex++) {
            timesS.push(alignContact(signal, bout, stepIndex));
            yield bout[stepIndex].index / signal.rhythm.loading.length;
        }
    }
    return timesS;
}
