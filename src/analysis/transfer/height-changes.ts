import { findPeakIndex, findRuns, FRAME_RATE_HZ } from './frames';
import type { FrameRange } from './frames';

/** An uninterrupted upward or downward movement of the lower back. */
export interface HeightChange extends FrameRange {
    /** Positive upward. */
    heightM: number;
    /** False when the signal ends with the movement above half of its peak speed, as drift does. */
    hasSlowed: boolean;
}

/** A slower vertical movement cannot be told from drift. */
const MIN_SPEED_MPS = 0.03;
const MIN_PEAK_SPEED_MPS = 0.1;
/** A movement starts and ends at this share of its peak speed. */
const EDGE_SPEED_RATIO = 0.2;
const SLOWED_SPEED_RATIO = 0.5;

function measureRun(velocityMps: Float64Array, run: FrameRange, sign: number): HeightChange[] {
    const peakSpeedMps = sign * velocityMps[findPeakIndex(velocityMps, run, sign)];
    if (peakSpeedMps < MIN_PEAK_SPEED_MPS) {
        return [];
    }
    let { startIndex, endIndex } = run;
    while (sign * velocityMps[startIndex] < EDGE_SPEED_RATIO * peakSpeedMps) {
        startIndex += 1;
    }
    while (sign * velocityMps[endIndex - 1] < EDGE_SPEED_RATIO * peakSpeedMps) {
        endIndex -= 1;
    }
    const velocitySum = velocityMps
        .subarray(startIndex, endIndex)
        .reduce((sum, value) => sum + value, 0);
    const hasSlowed =
        endIndex < velocityMps.length ||
        sign * velocityMps[endIndex - 1] < SLOWED_SPEED_RATIO * peakSpeedMps;
    return [{ startIndex, endIndex, heightM: velocitySum / FRAME_RATE_HZ, hasSlowed }];
}

/** Splits the vertical velocity into movements in one direction, in order of time. */
export function findHeightChanges(velocityMps: Float64Array): HeightChange[] {
    return [1, -1]
        .flatMap((sign) =>
            findRuns(
                velocityMps.length,
                (index) => sign * velocityMps[index] > MIN_SPEED_MPS,
            ).flatMap((run) => measureRun(velocityMps, run, sign)),
        )
        .sort((first, second) => first.startIndex - second.startIndex);
}

/** The fractional frame index at which a movement has covered `share` of its height. */
export function findProgressIndex(
    velocityMps: Float64Array,
    { startIndex, endIndex, heightM }: HeightChange,
    share: number,
): number {
    let coveredShare = 0;
    for (let index = startIndex; index < endIndex; index++) {
        const frameShare = velocityMps[index] / FRAME_RATE_HZ / heightM;
        if (coveredShare + frameShare >= share) {
            return index - 0.5 + (share - coveredShare) / frameShare;
        }
        coveredShare += frameShare;
    }
    return endIndex - 0.5;
}
