import { GRID_RATE_HZ } from '../signal/resample';

/** Transfers and turns lie below 3 Hz; a low rate keeps a live update short. */
export const FRAME_RATE_HZ = 20;

const FRAME_LENGTH = GRID_RATE_HZ / FRAME_RATE_HZ;

/** The frames in [startIndex, endIndex). */
export interface FrameRange {
    startIndex: number;
    endIndex: number;
}

/** Means of consecutive blocks of the grid. Unlike decimation, this keeps an impact's integral. */
export function averageFrames(values: Float64Array): Float64Array {
    const frameCount = Math.floor(values.length / FRAME_LENGTH);
    const frames = new Float64Array(frameCount);
    for (let frameIndex = 0, index = 0; frameIndex < frameCount; frameIndex++) {
        let sum = 0;
        for (const endIndex = index + FRAME_LENGTH; index < endIndex; index++) {
            sum += values[index];
        }
        frames[frameIndex] = sum / FRAME_LENGTH;
    }
    return frames;
}

/** Time of a frame's centre, for a grid that starts at `gridStartS`. */
export function getFrameTimeS(gridStartS: number, frameIndex: number): number {
    return gridStartS + (frameIndex * FRAME_LENGTH + (FRAME_LENGTH - 1) / 2) / GRID_RATE_HZ;
}

/** Running integral over time, at the centre of each frame. */
export function integrateFrames(values: Float64Array): Float64Array {
    const count = values.length;
    const integral = new Float64Array(count);
    let sum = 0;
    for (let index = 0; index < count; index++) {
        const step = values[index] / FRAME_RATE_HZ;
        integral[index] = sum + step / 2;
        sum += step;
    }
    return integral;
}

/** The maximal runs of consecutive frames that satisfy `isIncluded`. */
export function findRuns(count: number, isIncluded: (index: number) => boolean): FrameRange[] {
    const runs: FrameRange[] = [];
    for (let index = 0; index < count; index++) {
        const startIndex = index;
        while (index < count && isIncluded(index)) {
            index += 1;
        }
        if (index > startIndex) {
            runs.push({ startIndex, endIndex: index });
        }
    }
    return runs;
}

/** Index of the largest `sign · values[index]` in a non-empty range. */
export function findPeakIndex(
    values: Float64Array,
    { startIndex, endIndex }: FrameRange,
    sign: number,
): number {
    let peakIndex = startIndex;
    for (let index = startIndex + 1; index < endIndex; index++) {
        if (sign * values[index] > sign * values[peakIndex]) {
            peakIndex = index;
        }
    }
    return peakIndex;
}
