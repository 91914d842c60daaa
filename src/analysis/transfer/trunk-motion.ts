import type { SampleTable } from '../samples';
import { averageFrames, FRAME_RATE_HZ } from './frames';
import { computeVerticalVelocity } from './vertical-velocity';
import type { VectorSignal } from '../signal/body-axes';
import { applyLowPass } from '../signal/butterworth';
import type { PreparedSignal } from '../signal/prepare';
import { resampleColumn } from '../signal/resample';

/** Motion of the lower back, one value per frame. */
export interface TrunkMotion {
    gridStartS: number;
    /** Positive upward. */
    verticalVelocityMps: Float64Array;
    forwardLeanRad: Float64Array;
    /** Rotation about the vertical, positive to the left. Null without a gyroscope. */
    turnRateRadps: Float64Array | null;
}

const MAX_MISSING_GYROSCOPE_FRACTION = 0.1;
/** Longer than a transfer, so its acceleration does not tilt the estimate of the vertical. */
const TILT_TIME_CONSTANT_S = 2;
const TILT_CUTOFF_HZ = 1;

function mapAxes(signal: VectorSignal, map: (values: Float64Array) => Float64Array): VectorSignal {
    return { x: map(signal.x), y: map(signal.y), z: map(signal.z) };
}

/** Replaces each missing value with the previous one, in place, and returns how many there were. */
function fillMissingValues(values: Float64Array): number {
    let missingCount = 0;
    for (let index = 0; index < values.length; index++) {
        if (!Number.isFinite(values[index])) {
            values[index] = index > 0 ? values[index - 1] : 0;
            missingCount += 1;
        }
    }
    return missingCount;
}

function readAngularVelocity(samples: SampleTable, signal: PreparedSignal): VectorSignal | null {
    const frames = mapAxes({ x: samples.gyroX, y: samples.gyroY, z: samples.gyroZ }, (column) =>
        averageFrames(resampleColumn(column, signal.timeline)),
    );
    const missingCount = Math.max(...[frames.x, frames.y, frames.z].map(fillMissingValues));
    return missingCount > MAX_MISSING_GYROSCOPE_FRACTION * frames.x.length ? null : frames;
}

/**
 * Gravity in the phone frame, by a complementary filter: the gyroscope rotates the estimate, and
 * the accelerometer slowly corrects it. Each frame is rotated in two halves, so that the output
 * lies at the frame's centre.
 */
function trackGravity(acceleration: VectorSignal, angularVelocity: VectorSignal): VectorSignal {
    const gravity = mapAxes(acceleration, (values) => new Float64Array(values.length));
    const gain = 1 / (TILT_TIME_CONSTANT_S * FRAME_RATE_HZ);
    const halfFrameS = 0.5 / FRAME_RATE_HZ;
    let x = acceleration.x[0];
    let y = acceleration.y[0];
    let z = acceleration.z[0];
    for (let index = 0; index < gravity.x.length; index++) {
        const angleX = angularVelocity.x[index] * halfFrameS;
        const angleY = angularVelocity.y[index] * halfFrameS;
        const angleZ = angularVelocity.z[index] * halfFrameS;
        const centerX = x + y * angleZ - z * angleY;
        const centerY = y + z * angleX - x * angleZ;
        const centerZ = z + x * angleY - y * angleX;
        gravity.x[index] = centerX;
        gravity.y[index] = centerY;
        gravity.z[index] = centerZ;
        x += 2 * (centerY * angleZ - centerZ * angleY) + gain * (acceleration.x[index] - centerX);
        y += 2 * (centerZ * angleX - centerX * angleZ) + gain * (acceleration.y[index] - centerY);
        z += 2 * (centerX * angleY - centerY * angleX) + gain * (acceleration.z[index] - centerZ);
    }
    return gravity;
}

/** The component of `signal` along the direction that `gravity` has in the same frame. */
function projectOntoGravity(signal: VectorSignal, { x, y, z }: VectorSignal): Float64Array {
    const projected = new Float64Array(x.length);
    for (let index = 0; index < projected.length; index++) {
        const upX = x[index];
        const upY = y[index];
        const upZ = z[index];
        const length = Math.sqrt(upX * upX + upY * upY + upZ * upZ) || 1;
        projected[index] =
            (signal.x[index] * upX + signal.y[index] * upY + signal.z[index] * upZ) / length;
    }
    return projected;
}

/** The screen faces backward, so it tilts upward as the trunk leans forward. */
function computeForwardLean({ x, y, z }: VectorSignal): Float64Array {
    const { atan2, sqrt } = Math;
    return z.map((upZ, index) => atan2(upZ, sqrt(x[index] * x[index] + y[index] * y[index])));
}

/**
 * Follows the vertical as the trunk leans, and measures the motion along and about it. Nothing here
 * depends on the phone's rotation on the back. Without a gyroscope, the vertical is the direction of the
 * acceleration below 1 Hz.
 */
export function computeTrunkMotion(samples: SampleTable, signal: PreparedSignal): TrunkMotion {
    const acceleration = mapAxes(signal.acceleration, averageFrames);
    const angularVelocity = readAngularVelocity(samples, signal);
    const gravity = angularVelocity
        ? trackGravity(acceleration, angularVelocity)
        : mapAxes(acceleration, (values) => applyLowPass(values, TILT_CUTOFF_HZ, FRAME_RATE_HZ));

    return {
        gridStartS: signal.startS,
        verticalVelocityMps: computeVerticalVelocity(
            projectOntoGravity(acceleration, gravity),
            acceleration,
        ),
        forwardLeanRad: computeForwardLean(gravity),
        turnRateRadps: angularVelocity && projectOntoGravity(angularVelocity, gravity),
    };
}
