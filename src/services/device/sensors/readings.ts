/** Three values in the axes and units of `SensorSample`, at a time on the sensor clock. */
export interface Reading {
    timeS: number;
    x: number;
    y: number;
    z: number;
}

type Nullable<Fields> = { [Key in keyof Fields]?: Fields[Key] | null };

// The types of expo-sensors promise more than Android sends: any key can be absent or null.
export type VectorEvent = Nullable<{ x: number; y: number; z: number; timestamp: number }>;
type AngleEvent = Nullable<{ alpha: number; beta: number; gamma: number; timestamp: number }>;
export type MotionEvent = Nullable<{
    acceleration: VectorEvent;
    accelerationIncludingGravity: VectorEvent;
    rotation: AngleEvent;
    rotationRate: AngleEvent;
}>;

export const MISSING_READING: Reading = { timeS: NaN, x: NaN, y: NaN, z: NaN };

function isComplete({ timeS, x, y, z }: Reading): boolean {
    return Number.isFinite(timeS + x + y + z);
}

/** Multiplies an event by `scale`. An absent or null value becomes NaN, never 0. */
export function readVector(event: VectorEvent | null | undefined, scale = 1): Reading {
    return {
        timeS: event?.timestamp ?? NaN,
        x: (event?.x ?? NaN) * scale,
        y: (event?.y ?? NaN) * scale,
        z: (event?.z ?? NaN) * scale,
    };
}

/** The upward gravity vector in m/s², at the time of the older of its two sources. */
export function readGravity(event: MotionEvent): Reading {
    const linear = readVector(event.acceleration);
    const total = readVector(event.accelerationIncludingGravity);
    return {
        timeS: Math.min(linear.timeS, total.timeS),
        x: linear.x - total.x,
        y: linear.y - total.y,
        z: linear.z - total.z,
    };
}

/** The attitude in rad, as the rotations about x (pitch), y (roll) and z (yaw). */
export function readAttitude({ rotation }: MotionEvent): Reading {
    return readVector({
        timestamp: rotation?.timestamp,
        x: rotation?.beta,
        y: rotation?.gamma,
        z: rotation?.alpha,
    });
}

/** Builds a `SensorSample` at the time of `acceleration`. */
export function createSample(
    acceleration: Reading,
    rotationRate: Reading,
    attitude: Reading,
    gravity: Reading,
) {
    return {
        t: acceleration.timeS,
        accX: acceleration.x,
        accY: acceleration.y,
        accZ: acceleration.z,
        gyroX: rotationRate.x,
        gyroY: rotationRate.y,
        gyroZ: rotationRate.z,
        roll: attitude.y,
        pitch: attitude.x,
        yaw: attitude.z,
        gravX: gravity.x,
        gravY: gravity.y,
        gravZ: gravity.z,
    };
}

/**
 * Returns a predicate that accepts a complete reading when it is newer than all earlier ones. The
 * first reading only sets that baseline, because it can be a cached one from an earlier recording.
 */
export function createProgressFilter(): (reading: Reading) => boolean {
    let latestTimeS: number | undefined;

    return (reading) => {
        if (!isComplete(reading)) {
            return false;
        }
        const isNewer = latestTimeS !== undefined && reading.timeS > latestTimeS;
        latestTimeS = Math.max(latestTimeS ?? -Infinity, reading.timeS);
        return isNewer;
    };
}
