// Builds the events that expo-sensors' Swift and Kotlin modules send for a known physical state.

type Vector = [x: number, y: number, z: number];

export interface PhoneState {
    /** Acceleration of the phone, without gravity. */
    linearMps2: Vector;
    /** Gravity, pointing up. */
    upMps2: Vector;
    rotationRateRadps: Vector;
    attitudeRad: { roll: number; pitch: number; yaw: number };
}

const GRAVITY_MPS2 = 9.80665;
const DEGREES_PER_RADIAN = 180 / Math.PI;

export const UPRIGHT_AT_REST: PhoneState = {
    linearMps2: [0, 0, 0],
    upMps2: [0, GRAVITY_MPS2, 0],
    rotationRateRadps: [0, 0, 0],
    attitudeRad: { roll: 0, pitch: Math.PI / 2, yaw: 0 },
};

/** A state whose channels all differ, so that a swapped axis or sign cannot go unnoticed. */
export const TILTED_AND_MOVING: PhoneState = {
    linearMps2: [1, -2, 0.5],
    upMps2: [3, 8, -4.8],
    rotationRateRadps: [0.1, -0.2, 0.3],
    attitudeRad: { roll: 0.4, pitch: 0.9, yaw: -2 },
};

/** Matches the channels of a sample to 5 decimals. */
export function matchChannels(channels: Record<string, number>): unknown {
    const entries = Object.entries(channels).map(([name, value]) => [
        name,
        Number.isNaN(value) ? NaN : expect.closeTo(value, 5),
    ]);
    return expect.objectContaining(Object.fromEntries(entries));
}

export const TILTED_AND_MOVING_CHANNELS = {
    accX: 4,
    accY: 6,
    accZ: -4.3,
    gyroX: 0.1,
    gyroY: -0.2,
    gyroZ: 0.3,
    roll: 0.4,
    pitch: 0.9,
    yaw: -2,
    gravX: 3,
    gravY: 8,
    gravZ: -4.8,
};

function combineVectors(state: PhoneState, linearScale: number, upScale: number) {
    const [x, y, z] = state.linearMps2.map(
        (linear, axis) => linearScale * linear + upScale * state.upMps2[axis],
    );
    return { x, y, z };
}

export function createMotionEvent(
    platform: 'ios' | 'android',
    state: PhoneState,
    timestamp: number,
) {
    const linearScale = platform === 'ios' ? -1 : 1;
    const [x, y, z] = state.rotationRateRadps.map((rate) => rate * DEGREES_PER_RADIAN);
    const [alpha, gamma] = platform === 'ios' ? [z, x] : [x, z];
    const { roll, pitch, yaw } = state.attitudeRad;
    return {
        acceleration: { ...combineVectors(state, linearScale, 0), timestamp },
        accelerationIncludingGravity: { ...combineVectors(state, linearScale, -1), timestamp },
        rotation: { alpha: yaw, beta: pitch, gamma: roll, timestamp },
        rotationRate: { alpha, beta: y, gamma, timestamp },
        interval: 0.01,
        orientation: 0,
    };
}

export function createAndroidAccelerometerEvent(state: PhoneState, timestamp: number) {
    return { ...combineVectors(state, 1 / GRAVITY_MPS2, 1 / GRAVITY_MPS2), timestamp };
}

export function createAndroidGyroscopeEvent(state: PhoneState, timestamp: number) {
    const [x, y, z] = state.rotationRateRadps;
    return { x, y, z, timestamp };
}
