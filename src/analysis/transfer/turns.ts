import { roundToDecimals } from '../risk';
import { findPeakIndex, FRAME_RATE_HZ, getFrameTimeS, integrateFrames } from './frames';
import { applyLowPass } from '../signal/butterworth';

interface Turn {
    startS: number;
    /** Null while the turn is in progress. */
    endS: number | null;
    peakVelocityDegps: number;
}

/** Removes the rotation of the pelvis at each step (El-Gohary et al. 2014). */
const PEAK_CUTOFF_HZ = 1.5;
/** Below the stride frequency, so that a step does not split a turn. */
const EXTENT_CUTOFF_HZ = 0.7;
/** A turn starts and ends at this share of its peak rate. */
const EDGE_RATE_RATIO = 0.15;
/** A heading within 60° of a direction faces that direction. */
const FACING_COSINE = 0.5;

/**
 * The turn at the mark and the turn before sitting, as far as they have happened. The heading is
 * the integral of `turnRateRadps`, and 0 at `fromS`, when the subject faces away from the chair.
 *
 * 1. A turn carries the heading from within 60° of one direction to within 60° of the opposite
 *    one. Speed, direction and pauses do not matter. A turn that has passed 90° is in progress.
 * 2. The turn extends both ways until the rate falls to 15% of its peak.
 */
export function findTurns(turnRateRadps: Float64Array, gridStartS: number, fromS: number): Turn[] {
    const count = turnRateRadps.length;
    const headingRad = integrateFrames(turnRateRadps);
    const peakRateRadps = applyLowPass(turnRateRadps, PEAK_CUTOFF_HZ, FRAME_RATE_HZ);
    const smoothRateRadps = applyLowPass(turnRateRadps, EXTENT_CUTOFF_HZ, FRAME_RATE_HZ);
    const getTimeS = (index: number) => roundToDecimals(getFrameTimeS(gridStartS, index), 2);
    const fromIndex = Math.max(Math.floor((fromS - gridStartS) * FRAME_RATE_HZ), 0);

    /** `departureIndex` is the last frame that faces the old direction. */
    const measureTurn = (departureIndex: number, arrivalIndex: number): Turn => {
        let startIndex = departureIndex;
        let endIndex = arrivalIndex;
        const sign = Math.sign(headingRad[endIndex - 1] - headingRad[startIndex]);
        const getPeakRadps = (rateRadps: Float64Array) =>
            sign * rateRadps[findPeakIndex(rateRadps, { startIndex, endIndex }, sign)];
        const edgeRateRadps = EDGE_RATE_RATIO * getPeakRadps(smoothRateRadps);
        while (startIndex > fromIndex && sign * smoothRateRadps[startIndex] > edgeRateRadps) {
            startIndex -= 1;
        }
        while (endIndex < count && sign * smoothRateRadps[endIndex] > edgeRateRadps) {
            endIndex += 1;
        }
        return {
            startS: getTimeS(startIndex),
            endS: endIndex < count ? getTimeS(endIndex) : null,
            peakVelocityDegps: (getPeakRadps(peakRateRadps) * 180) / Math.PI,
        };
    };

    const turns: Turn[] = [];
    let direction = 1;
    let departureIndex = fromIndex;
    for (let index = fromIndex; index < count; index++) {
        const facing = direction * Math.cos(headingRad[index] - headingRad[fromIndex]);
        if (facing > FACING_COSINE) {
            departureIndex = index;
        } else if (facing < -FACING_COSINE || (index === count - 1 && facing < 0)) {
            turns.push(measureTurn(departureIndex, index + 1));
            direction = -direction;
            departureIndex = index;
        }
    }
    return turns;
}
