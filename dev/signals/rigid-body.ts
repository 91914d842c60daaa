import { mapColumns, STANDARD_GRAVITY_MPS2 } from '@/analysis/samples';
import type { SampleTable } from '@/analysis/samples';
import type { Vector } from '@/analysis/signal/body-axes';

import type { Motion } from './sampling';

/** The phone's x, y and z axes as unit vectors in an outer frame. */
type Orientation = readonly [x: Vector, y: Vector, z: Vector];

/** Pose of a phone on the lower back. With all angles 0 it is upright and the subject faces +y. */
export interface Pose {
    /** World frame: x right, y forward, z up. */
    positionM: Vector;
    /** Positive to the left. */
    headingRad: number;
    forwardLeanRad: number;
    rightLeanRad: number;
}

const DIFFERENCE_STEP_S = 1e-3;

const VECTOR_COLUMNS = [
    ['accX', 'accY', 'accZ'],
    ['gyroX', 'gyroY', 'gyroZ'],
    ['gravX', 'gravY', 'gravZ'],
] as const;

function computeDotProduct([ax, ay, az]: Vector, [bx, by, bz]: Vector): number {
    return ax * bx + ay * by + az * bz;
}

/** Rodrigues' rotation of `vector` about the unit vector `axis`. */
function rotateVector(vector: Vector, axis: Vector, angleRad: number): Vector {
    const [x, y, z] = vector;
    const [axisX, axisY, axisZ] = axis;
    const cosine = Math.cos(angleRad);
    const sine = Math.sin(angleRad);
    const along = computeDotProduct(vector, axis) * (1 - cosine);
    return [
        x * cosine + (axisY * z - axisZ * y) * sine + axisX * along,
        y * cosine + (axisZ * x - axisX * z) * sine + axisY * along,
        z * cosine + (axisX * y - axisY * x) * sine + axisZ * along,
    ];
}

function computeOrientation({ headingRad, forwardLeanRad, rightLeanRad }: Pose): Orientation {
    const applyPose = (axis: Vector) => {
        const leaningRight = rotateVector(axis, [0, 1, 0], rightLeanRad);
        const leaningForward = rotateVector(leaningRight, [-1, 0, 0], forwardLeanRad);
        return rotateVector(leaningForward, [0, 0, 1], headingRad);
    };
    return [applyPose([1, 0, 0]), applyPose([0, 0, 1]), applyPose([0, -1, 0])];
}

/**
 * Every sensor channel of a phone that follows `getPose`, by central differences. The attitude
 * angles are the Z-X-Y Euler angles that DeviceMotion reports.
 */
export function createPoseMotion(getPose: (timeS: number) => Pose): Motion {
    return (timeS) => {
        const poses = [-1, 0, 1].map((step) => getPose(timeS + step * DIFFERENCE_STEP_S));
        const [before, [x, y, z], after] = poses.map(computeOrientation);
        const getAcceleration = (axis: number) =>
            (poses[0].positionM[axis] - 2 * poses[1].positionM[axis] + poses[2].positionM[axis]) /
            DIFFERENCE_STEP_S ** 2;
        const specificForce: Vector = [
            getAcceleration(0),
            getAcceleration(1),
            getAcceleration(2) + STANDARD_GRAVITY_MPS2,
        ];
        const getRate = (axis: number, toward: Vector) =>
            (computeDotProduct(after[axis], toward) - computeDotProduct(before[axis], toward)) /
            (2 * DIFFERENCE_STEP_S);

        return {
            accX: computeDotProduct(specificForce, x),
            accY: computeDotProduct(specificForce, y),
            accZ: computeDotProduct(specificForce, z),
            gyroX: getRate(1, z),
            gyroY: getRate(2, x),
            gyroZ: getRate(0, y),
            roll: Math.atan2(-x[2], z[2]),
            pitch: Math.atan2(y[2], Math.hypot(x[2], z[2])),
            yaw: Math.atan2(-y[0], y[1]),
            gravX: STANDARD_GRAVITY_MPS2 * x[2],
            gravY: STANDARD_GRAVITY_MPS2 * y[2],
            gravZ: STANDARD_GRAVITY_MPS2 * z[2],
        };
    };
}

/**
 * The same motion as recorded by a phone mounted in another orientation: every vector channel is
 * rotated about `axis`, which may have any non-zero length. The attitude columns are not changed.
 */
export function rotateSamples(samples: SampleTable, axis: Vector, angleRad: number): SampleTable {
    const length = Math.hypot(...axis);
    const unitAxis: Vector = [axis[0] / length, axis[1] / length, axis[2] / length];
    const rotated = mapColumns((column) => samples[column].slice());
    for (const columns of VECTOR_COLUMNS) {
        const [x, y, z] = columns.map((column) => rotated[column]);
        for (let index = 0; index < x.length; index++) {
            const vector: Vector = [x[index], y[index], z[index]];
            [x[index], y[index], z[index]] = rotateVector(vector, unitAxis, angleRad);
        }
    }
    return rotated;
}
