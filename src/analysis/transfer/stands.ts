import { roundToDecimals } from '../risk';
import { findPeakIndex, FRAME_RATE_HZ, getFrameTimeS } from './frames';
import { findHeightChanges, findProgressIndex } from './height-changes';
import type { HeightChange } from './height-changes';
import type { TrunkMotion } from './trunk-motion';

export interface Descent {
    startS: number;
    seatContactS: number;
}

/** A rise and the descent that follows it. Times are on the recording's axis. */
export interface Stand {
    seatOffS: number;
    /** Half of the height is gained. */
    midRiseS: number;
    uprightS: number;
    /** Null while the subject is still standing. */
    descent: Descent | null;
}

/** Above the bounce of a step and the shift of a seated lean. */
const MIN_STAGE_HEIGHT_M = 0.08;
/** A rise from a standard chair lifts the lower back by 0.3 to 0.5 m. */
const MIN_RISE_HEIGHT_M = 0.18;
/** An attempt that reaches less of the subject's usual height is a failed rise. */
const MIN_RISE_RATIO = 0.6;
/** Twice the drop of a step. A deep forward lean keeps the lower back high at seat contact. */
const MIN_DESCENT_HEIGHT_M = 0.15;
/** A descent by this share of the usual height reaches the seat, even if the trunk stays bent. */
const FULL_DESCENT_RATIO = 0.7;
const MIN_LEAN_CHANGE_RAD = (10 * Math.PI) / 180;
const EXTENSION_DELAY_LENGTH = FRAME_RATE_HZ / 2;
const SEAT_OFF_SHARE = 0.05;
/** The rest of the descent is the seat yielding and the pelvis rolling back. */
const SEAT_CONTACT_SHARE = 0.9;

/** Consecutive height changes in one direction; a frail subject may rise or sit in stages. */
function groupStages(changes: HeightChange[]): HeightChange[][] {
    const groups: HeightChange[][] = [];
    changes.forEach((change, index) => {
        if (index === 0 || change.heightM * changes[index - 1].heightM < 0) {
            groups.push([]);
        }
        if (Math.abs(change.heightM) >= MIN_STAGE_HEIGHT_M) {
            groups[groups.length - 1].push(change);
        }
    });
    return groups;
}

function sumHeights(stages: HeightChange[]): number {
    return stages.reduce((sum, { heightM }) => sum + heightM, 0);
}

/** The upper median of the gains, so that one failed rise beside one full rise does not lower it. */
function computeUsualHeight(groups: HeightChange[][]): number {
    const heightsM = groups
        .map(sumHeights)
        .filter((heightM) => heightM >= MIN_RISE_HEIGHT_M)
        .sort((first, second) => first - second);
    return heightsM[heightsM.length >> 1] ?? MIN_RISE_HEIGHT_M;
}

function isRise(stages: HeightChange[], usualHeightM: number): boolean {
    return sumHeights(stages) >= Math.max(MIN_RISE_HEIGHT_M, MIN_RISE_RATIO * usualHeightM);
}

/** A subject who reaches the seat straightens up; one who stoops on the way down does not. */
function reachesSeat(stages: HeightChange[], usualHeightM: number, leanRad: Float64Array): boolean {
    const depthM = -sumHeights(stages);
    if (depthM < MIN_DESCENT_HEIGHT_M) {
        return false;
    }
    const lastStage = stages[stages.length - 1];
    const endIndex = Math.min(lastStage.endIndex + EXTENSION_DELAY_LENGTH, leanRad.length);
    const peakIndex = findPeakIndex(leanRad, lastStage, 1);
    const startIndex =
        depthM >= FULL_DESCENT_RATIO * usualHeightM ? stages[0].startIndex : peakIndex;
    const troughIndex = findPeakIndex(leanRad, { startIndex, endIndex }, -1);
    return leanRad[peakIndex] - leanRad[troughIndex] >= MIN_LEAN_CHANGE_RAD;
}

/**
 * Finds the stands after `startS`, from the height that each vertical movement gains or loses (as
 * Adamowicz et al. 2020 do for rises). Rises and descents alternate.
 *
 * 1. A rise gains at least 0.18 m, and 60% of the subject's usual height.
 * 2. A descent loses at least 0.15 m, and the trunk straightens by 10° at its end. When it loses
 *    70% of the usual height, the trunk may bend by 10° instead.
 *
 * @param earliestContactS A descent that ends before this time is ignored.
 */
export function findStands(
    motion: TrunkMotion,
    startS: number,
    earliestContactS = startS,
): Stand[] {
    const { gridStartS, verticalVelocityMps, forwardLeanRad } = motion;
    const getProgressS = (change: HeightChange, share: number) => {
        const frameIndex = findProgressIndex(verticalVelocityMps, change, share);
        return roundToDecimals(getFrameTimeS(gridStartS, frameIndex), 2);
    };
    const groups = groupStages(
        findHeightChanges(verticalVelocityMps).filter(
            ({ endIndex, hasSlowed }) => hasSlowed && getFrameTimeS(gridStartS, endIndex) > startS,
        ),
    );
    const usualHeightM = computeUsualHeight(groups);

    const stands: Stand[] = [];
    for (const group of groups) {
        group.forEach((stage, index) => {
            const stages = group.slice(0, index + 1);
            const lastStand = stands.at(-1);
            if (!lastStand || lastStand.descent) {
                if (isRise(stages, usualHeightM)) {
                    stands.push({
                        seatOffS: getProgressS(stages[0], SEAT_OFF_SHARE),
                        midRiseS: getProgressS(stage, 0.5),
                        uprightS: getProgressS(stage, 1),
                        descent: null,
                    });
                }
            } else if (reachesSeat(stages, usualHeightM, forwardLeanRad)) {
                const seatContactS = getProgressS(stage, SEAT_CONTACT_SHARE);
                if (seatContactS > earliestContactS) {
                    lastStand.descent = { startS: getProgressS(stage, 0), seatContactS };
                }
            }
        });
    }
    return stands;
}
