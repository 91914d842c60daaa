import type { Computation } from '../computation';
import { RHYTHM_RATE_HZ } from './gait-signal';
import type { RhythmSignal } from './gait-signal';
import { estimateStrideLag } from './stride-period';
import { computeDotProduct, computeLagProduct } from '../signal/correlation';
import { findPeakIndices, interpolatePeak } from '../signal/series';
import { computeMedian } from '../signal/statistics';

/** A burst of loading. Both fields are in fractional samples of the rhythm signal. */
export interface StepCandidate {
    index: number;
    strideLag: number;
}

/** Each block has its own stride period, estimated with a margin of context on both sides. */
const BLOCK_LENGTH = 5 * RHYTHM_RATE_HZ;
const MARGIN_LENGTH = 2.5 * RHYTHM_RATE_HZ;

/** Quiet standing stays under 0.05 m/s²; a severely impaired walk reaches 0.5 m/s². */
const MIN_VERTICAL_RMS_MPS2 = 0.1;

/** Weight shifts before and after a walk move the trunk vertically far less than its steps do. */
const MIN_RELATIVE_RMS = 0.25;

/** Long enough to reject the stride frequency, short enough to follow unequal steps. */
const KERNEL_STRIDE_COUNT = 1.5;

/** Band-passes around the step frequency with a Hann-windowed cosine; zero phase, zero padding. */
function filterStepFrequency(loading: Float64Array, strideLag: number): Float64Array {
    const halfWidth = (KERNEL_STRIDE_COUNT * strideLag) / 2;
    const radius = Math.floor(halfWidth);
    const kernel = Float64Array.from({ length: 2 * radius + 1 }, (_, index) => {
        const phase = Math.PI * (index - radius);
        return (1 + Math.cos(phase / halfWidth)) * Math.cos((4 * phase) / strideLag);
    });
    const padded = new Float64Array(loading.length + 2 * radius);
    padded.set(loading, radius);
    return loading.map((_, index) => computeDotProduct(padded, index, kernel, 0, kernel.length));
}

/** Over half a step only: the band-pass rings once before and after a walk, where all is still. */
function computeStepRms(vertical: Float64Array, { index, strideLag }: StepCandidate): number {
    const startIndex = Math.max(Math.round(index - strideLag / 8), 0);
    const step = vertical.subarray(startIndex, Math.round(index + strideLag / 8) + 1);
    return Math.sqrt(computeLagProduct(step, 0) / step.length);
}

function findSegmentCandidates(segment: RhythmSignal): StepCandidate[] {
    const strideLag = estimateStrideLag(segment.axes);
    if (strideLag === null) {
        return [];
    }
    const stepWave = filterStepFrequency(segment.loading, strideLag);
    const candidates = findPeakIndices(stepWave)
        .filter((index) => stepWave[index] > 0)
        .map((index) => ({ index: interpolatePeak(stepWave, index), strideLag }));

    const rmsValuesMps2 = candidates.map((candidate) => computeStepRms(segment.axes[0], candidate));
    const typicalRmsMps2 = computeMedian(
        rmsValuesMps2.filter((rms) => rms > MIN_VERTICAL_RMS_MPS2),
    );
    const minRmsMps2 = Math.max(MIN_RELATIVE_RMS * typicalRmsMps2, MIN_VERTICAL_RMS_MPS2);
    const isStrong = (index: number) => rmsValuesMps2[index] >= minRmsMps2;
    // An impaired leg can make a weak step, but only between two steps of the other leg.
    return candidates.filter(
        (_, index) => isStrong(index) || (isStrong(index - 1) && isStrong(index + 1)),
    );
}

/** Appends the candidates of the block that starts at `blockStart`. */
function appendBlockCandidates(
    candidates: StepCandidate[],
    { axes, loading }: RhythmSignal,
    blockStart: number,
): void {
    const segmentLength = BLOCK_LENGTH + 2 * MARGIN_LENGTH;
    const segmentStart = Math.max(
        Math.min(blockStart - MARGIN_LENGTH, loading.length - segmentLength),
        0,
    );
    const cutSegment = (values: Float64Array) =>
        values.subarray(segmentStart, segmentStart + segmentLength);
    const segment = { axes: axes.map(cutSegment), loading: cutSegment(loading) };

    for (const { index: segmentIndex, strideLag } of findSegmentCandidates(segment)) {
        const index = segmentStart + segmentIndex;
        // Adjacent blocks overlap by half a step, so a step on their border is neither lost nor doubled.
        const previousIndex = candidates[candidates.length - 1]?.index ?? -Infinity;
        const minIndex = Math.max(blockStart - strideLag / 4, previousIndex + strideLag / 4);
        if (index >= minIndex && index < blockStart + BLOCK_LENGTH) {
            candidates.push({ index, strideLag });
        }
    }
}

/**
 * Finds one candidate per step. A band-pass around the local step frequency leaves exactly two
 * peaks per stride, however unequal the two steps are and however many jolts each one has.
 */
export function* findStepCandidates(rhythm: RhythmSignal): Computation<StepCandidate[]> {
    const candidates: StepCandidate[] = [];
    const { length } = rhythm.loading;
    for (let blockStart = 0; blockStart < length; blockStart += BLOCK_LENGTH) {
        yield blockStart / length;
        appendBlockCandidates(candidates, rhythm, blockStart);
    }
    return candidates;
}
