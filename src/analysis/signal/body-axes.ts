export type Vector = readonly [x: number, y: number, z: number];

/** A vector signal in the phone frame. */
export interface VectorSignal {
    x: Float64Array;
    y: Float64Array;
    z: Float64Array;
}

/** Unit vectors in the phone frame: up, forward and to the subject's right. */
export interface BodyAxes {
    verticalAxis: Vector;
    anteroposteriorAxis: Vector;
    mediolateralAxis: Vector;
}

function normalizeVector([x, y, z]: Vector): Vector {
    const length = Math.hypot(x, y, z);
    return [x / length, y / length, z / length];
}

function computeCrossProduct([ax, ay, az]: Vector, [bx, by, bz]: Vector): Vector {
    return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

/**
 * Axes of a phone worn on the back with its screen facing out, in any rotation. Forward is −z
 * projected onto the horizontal plane; for a phone that lies exactly flat it is the phone's top.
 */
export function computeBodyAxes(meanAcceleration: Vector): BodyAxes {
    const verticalAxis = normalizeVector(meanAcceleration);
    const [x, y, z] = verticalAxis;
    const isFlat = Math.hypot(x, y) < 1e-6;
    const anteroposteriorAxis: Vector = isFlat
        ? [0, 1, 0]
        : normalizeVector([z * x, z * y, z * z - 1]);
    const mediolateralAxis = computeCrossProduct(anteroposteriorAxis, verticalAxis);
    return { verticalAxis, anteroposteriorAxis, mediolateralAxis };
}

export function projectOntoAxis({ x, y, z }: VectorSignal, axis: Vector): Float64Array {
    const [axisX, axisY, axisZ] = axis;
    const count = x.length;
    const projected = new Float64Array(count);
    for (let index = 0; index < count; index++) {
        projected[index] = x[index] * axisX + y[index] * axisY + z[index] * axisZ;
    }
    return projected;
}
