import { findRuns, FRAME_RATE_HZ, integrateFrames } from './frames';
import type { FrameRange } from './frames';
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import type { VectorSignal } from '../signal/body-axes';
import { computeMean, computeMedian } from '../signal/statistics';

const REST_WINDOW_LENGTH = FRAME_RATE_HZ;
/** Equal to a steady change of lean of 2°/s, which is slower than any transfer. */
const MAX_REST_DEVIATION_MPS2 = 0.1;
/** Twice the length of a slow transfer, so that a transfer does not move the median. */
const BASELINE_WINDOW_LENGTH = 5 * FRAME_RATE_HZ;
const BASELINE_STEP_LENGTH = FRAME_RATE_HZ;
/** The baseline's slope over this many steps is continued to the end of the signal. */
const TREND_STEP_COUNT = 4;
const SLOPE_LAG_LENGTH = 3 * FRAME_RATE_HZ;
/** Shorter than a reaction to the start tone. */
const STILL_SAMPLE_LENGTH = FRAME_RATE_HZ / 4;
const MAX_SENSOR_OFFSET_MPS2 = 0.3;

/** The ranges in which the acceleration varies. A frame at rest is the centre of a still second. */
function findActiveRanges({ x, y, z }: VectorSignal): FrameRange[] {
    const count = x.length;
    const isAtRest = new Uint8Array(count);
    const halfLength = REST_WINDOW_LENGTH / 2;
    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    let squareSum = 0;
    const accumulateFrame = (index: number, sign: number) => {
        const valueX = x[index];
        const valueY = y[index];
        const valueZ = z[index];
        sumX += sign * valueX;
        sumY += sign * valueY;
        sumZ += sign * valueZ;
        squareSum += sign * (valueX * valueX + valueY * valueY + valueZ * valueZ);
    };

    for (let index = 0; index < count; index++) {
        accumulateFrame(index, 1);
        const firstIndex = index - REST_WINDOW_LENGTH + 1;
        if (firstIndex < 0) {
            continue;
        }
        const meanSquare = (sumX * sumX + sumY * sumY + sumZ * sumZ) / REST_WINDOW_LENGTH;
        if (squareSum - meanSquare < REST_WINDOW_LENGTH * MAX_REST_DEVIATION_MPS2 ** 2) {
            // The first and the last window also stand for the frames that no window is centred on.
            const centerIndex = firstIndex + halfLength;
            isAtRest.fill(
                1,
                firstIndex === 0 ? 0 : centerIndex,
                index === count - 1 ? count : centerIndex + 1,
            );
        }
        accumulateFrame(firstIndex, -1);
    }
    return findRuns(count, (index) => !isAtRest[index]);
}

/** The median of the 3 s means, which a few transfers do not move. */
function computeMedianAcceleration(accelerationMps2: Float64Array): number {
    const integral = integrateFrames(accelerationMps2);
    const changes = integral
        .subarray(SLOPE_LAG_LENGTH)
        .map((value, index) => value - integral[index]);
    return (computeMedian(changes) * FRAME_RATE_HZ) / SLOPE_LAG_LENGTH;
}

/**
 * Gravity in a range that lasts until the signal ends, perhaps in the middle of a transfer. A short
 * range relies on its first frames, which are still; a long one on its own median acceleration.
 */
function estimateGravity(accelerationMps2: Float64Array, isAfterRest: boolean): number {
    const stillMps2 = computeMean(accelerationMps2.subarray(0, STILL_SAMPLE_LENGTH));
    const isPlausible = Math.abs(stillMps2 - STANDARD_GRAVITY_MPS2) < MAX_SENSOR_OFFSET_MPS2;
    const initialMps2 = isAfterRest || isPlausible ? stillMps2 : STANDARD_GRAVITY_MPS2;
    const medianWeight = Math.min(
        (accelerationMps2.length - SLOPE_LAG_LENGTH) / (BASELINE_WINDOW_LENGTH - SLOPE_LAG_LENGTH),
        1,
    );
    return medianWeight > 0
        ? initialMps2 + medianWeight * (computeMedianAcceleration(accelerationMps2) - initialMps2)
        : initialMps2;
}

/**
 * Subtracts a running median in place, computed about once a second and interpolated. It runs to 0
 * at an end that borders a rest, stays level at the start of the signal, and keeps its trend at
 * the end of the signal.
 */
function subtractBaseline(values: Float64Array, isAfterRest: boolean, isBeforeRest: boolean): void {
    const spareLength = values.length - BASELINE_WINDOW_LENGTH;
    const stepCount = Math.floor(spareLength / BASELINE_STEP_LENGTH) + 1;
    const knots = Array.from({ length: stepCount + 1 }, (_, stepIndex) => {
        const startIndex = Math.round((spareLength * stepIndex) / stepCount);
        return {
            index: startIndex + BASELINE_WINDOW_LENGTH / 2,
            value: computeMedian(values.subarray(startIndex, startIndex + BASELINE_WINDOW_LENGTH)),
        };
    });
    const lastValue = knots[stepCount].value;
    const trendPerFrame =
        (lastValue - knots[Math.max(stepCount - TREND_STEP_COUNT, 0)].value) /
        (TREND_STEP_COUNT * BASELINE_STEP_LENGTH);
    const trendValue = lastValue + (trendPerFrame * BASELINE_WINDOW_LENGTH) / 2;
    knots.push({ index: values.length, value: isBeforeRest ? 0 : trendValue });

    let left = { index: 0, value: isAfterRest ? 0 : knots[0].value };
    for (const right of knots) {
        const slope = (right.value - left.value) / (right.index - left.index);
        for (let index = left.index; index < right.index; index++) {
            values[index] -= left.value + slope * (index - left.index);
        }
        left = right;
    }
}

function integrateRange(accelerationMps2: Float64Array, { startIndex, endIndex }: FrameRange) {
    const values = accelerationMps2.subarray(startIndex, endIndex);
    const isAfterRest = startIndex > 0;
    const isBeforeRest = endIndex < accelerationMps2.length;
    const gravityMps2 = isBeforeRest ? computeMean(values) : estimateGravity(values, isAfterRest);

    const velocityMps = integrateFrames(values.map((value) => value - gravityMps2));
    if (velocityMps.length >= BASELINE_WINDOW_LENGTH) {
        subtractBaseline(velocityMps, isAfterRest, isBeforeRest);
    }
    return velocityMps;
}

/**
 * Integrates the vertical acceleration, gravity included, to a velocity without drift. The sensor's
 * offset along the vertical changes with the lean, so gravity is not a constant to subtract.
 *
 * 1. The velocity is 0 wherever the phone is at rest (zero-velocity updates, Foxlin 2005).
 * 2. A movement that ends in a rest returns to a velocity of 0, so gravity is its mean
 *    acceleration. For a movement still in progress, gravity is estimated.
 * 3. In a long stretch of movement, the running median of the velocity is the remaining drift.
 */
export function computeVerticalVelocity(
    verticalAccelerationMps2: Float64Array,
    acceleration: VectorSignal,
): Float64Array {
    const velocityMps = new Float64Array(verticalAccelerationMps2.length);
    for (const range of findActiveRanges(acceleration)) {
        velocityMps.set(integrateRange(verticalAccelerationMps2, range), range.startIndex);
    }
    return velocityMps;
}
