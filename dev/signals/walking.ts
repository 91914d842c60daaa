import { randomLcg, randomNormal } from 'd3-random';

import { mapColumns } from '@/analysis/samples';
import type { SampleTable, SensorSample } from '@/analysis/samples';

import { createPoseMotion } from './rigid-body';
import { sampleMotion } from './sampling';
import type { Motion, SamplingOptions } from './sampling';

export interface WalkOptions extends SamplingOptions {
    durationS: number;
    /** Default 1.1 s. */
    strideTimeS?: number;
    /** Multiplies the step-to-step variation; default 1. See `WALK_VARIABILITY`. */
    variability?: number;
    /** One foot's steps are longer and softer by about this share, from 0 (default) to 0.3. */
    asymmetry?: number;
    /** The subject stands still during these intervals. */
    standingIntervalsS?: [startS: number, endS: number][];
}

interface Walk {
    samples: SampleTable;
    contactTimestampsS: number[];
}

/**
 * Values of `variability` for each default risk band. With the default seed and stride time, a
 * 2-minute walk has an exponent of 0.47, 0.58 and 0.74. Other seeds move it by up to 0.06.
 */
export const WALK_VARIABILITY = { low: 1, moderate: 1.5, high: 3 };

/** A sinusoid of the acceleration, with its peak `peakPhase` steps after a contact. */
type Harmonic = [cyclesPerStep: number, amplitudeMps2: number, peakPhase: number];

/** Upward load after each contact, braking after a forward peak, and a lateral swing per stride. */
const HARMONICS: Record<'lateral' | 'forward' | 'vertical', Harmonic[]> = {
    lateral: [
        [0.5, 0.7, 0.38],
        [1.5, 0.6, 0.23],
        [2.5, 0.3, 0.18],
    ],
    forward: [
        [1, 1.3, -0.12],
        [2, 0.65, 0.04],
        [3, 0.35, 0.1],
    ],
    vertical: [
        [1, 2, 0.22],
        [2, 0.8, 0.22],
        [3, 0.4, 0.2],
        [4, 0.2, 0.18],
    ],
};

const PHASE_DEVIATION_STEPS = 0.025;
const AMPLITUDE_DEVIATION = 0.05;
/** Soft tissue and the belt add fast motion that does not repeat. */
const VIBRATION_M = 0.0007;
const VIBRATION_KNOTS_PER_STEP = 12;
const TRANSITION_S = 0.2;
const MOUNTING_LEAN_RAD = 0.15;
const NOISE_KNOT_COUNT = 16384;

const REST_SAMPLE: Partial<SensorSample> = createPoseMotion(() => ({
    positionM: [0, 0, 0],
    headingRad: 0,
    forwardLeanRad: MOUNTING_LEAN_RAD,
    rightLeanRad: 0,
}))(0);

/** Smooth noise: a cubic B-spline over standard normal values at the integers. */
function createNoise(getNormal: () => number): (position: number) => number {
    const knots = Float64Array.from({ length: NOISE_KNOT_COUNT }, getNormal);
    return (position) => {
        const index = Math.floor(position);
        const after = position - index;
        const before = 1 - after;
        const getKnot = (offset: number) => knots[(index + offset) & (NOISE_KNOT_COUNT - 1)];
        return (
            (getKnot(-1) * before ** 3 + getKnot(2) * after ** 3) / 6 +
            getKnot(0) * (2 / 3 - after * after * (1 - after / 2)) +
            getKnot(1) * (2 / 3 - before * before * (1 - before / 2))
        );
    };
}

/** 1 while walking and 0 while standing, with a smooth transition centred on each boundary. */
function computeActivity(timeS: number, standingIntervalsS: [number, number][]): number {
    return standingIntervalsS.reduce((activity, [startS, endS]) => {
        const outsideS = Math.max(startS > 0 ? startS - timeS : -Infinity, timeS - endS);
        const ramp = Math.min(Math.max(outsideS / TRANSITION_S + 0.5, 0), 1);
        return activity * (ramp - Math.sin(2 * Math.PI * ramp) / (2 * Math.PI));
    }, 1);
}

/** Scales each channel's deviation from an upright stance by `activity`. */
function fadeToRest(sample: Partial<SensorSample>, activity: number): Partial<SensorSample> {
    return mapColumns((column) => {
        const restValue = REST_SAMPLE[column] ?? NaN;
        return restValue + activity * ((sample[column] ?? NaN) - restValue);
    });
}

/** The time at which a phase that grows by about 1 per `stepTimeS` reaches `phase`. */
function invertPhase(getPhase: (timeS: number) => number, phase: number, stepTimeS: number) {
    let timeS = phase * stepTimeS;
    for (let iteration = 0; iteration < 20; iteration++) {
        timeS += (phase - getPhase(timeS)) * stepTimeS;
    }
    return timeS;
}

/**
 * Level walking with an upright phone on the lower back. The motion does not depend on the sampling
 * rate, the jitter or the sensor noise, so those options resample the same walk.
 */
export function generateWalk({
    durationS,
    strideTimeS = 1.1,
    variability = WALK_VARIABILITY.low,
    asymmetry = 0,
    standingIntervalsS = [],
    ...sampling
}: WalkOptions): Walk {
    const stepTimeS = strideTimeS / 2;
    const getNormal = randomNormal.source(randomLcg(sampling.seed ?? 1))();
    const getTimingNoise = createNoise(getNormal);
    const getNoise = createNoise(getNormal);

    // Counts steps: the contacts are at the integers, and the first is at half a step.
    const getPhase = (timeS: number) => {
        const steps = timeS / stepTimeS - 0.5;
        const deviation = variability * PHASE_DEVIATION_STEPS * getTimingNoise(steps);
        return steps + deviation + (asymmetry / 2) * Math.cos(Math.PI * steps);
    };

    const computeDisplacementM = (harmonics: Harmonic[], phase: number, noiseOffset: number) => {
        const footScale = 1 + asymmetry * Math.cos(Math.PI * phase);
        return harmonics.reduce(
            (sum, [cyclesPerStep, amplitudeMps2, peakPhase], index) => {
                const noise = getNoise(phase + noiseOffset + 1000 * index);
                const scale = footScale + variability * AMPLITUDE_DEVIATION * noise;
                const angle = 2 * Math.PI * cyclesPerStep;
                const amplitudeM = amplitudeMps2 * (stepTimeS / angle) ** 2;
                return sum - scale * amplitudeM * Math.cos(angle * (phase - peakPhase));
            },
            VIBRATION_M * stepTimeS ** 2 * getNoise(VIBRATION_KNOTS_PER_STEP * phase - noiseOffset),
        );
    };

    const walkingMotion = createPoseMotion((timeS) => {
        const phase = getPhase(timeS);
        return {
            positionM: [
                computeDisplacementM(HARMONICS.lateral, phase, 0),
                computeDisplacementM(HARMONICS.forward, phase, 5000),
                computeDisplacementM(HARMONICS.vertical, phase, 10000),
            ],
            headingRad: 0.07 * Math.cos(Math.PI * phase),
            forwardLeanRad: MOUNTING_LEAN_RAD + 0.015 * Math.sin(2 * Math.PI * phase),
            rightLeanRad: 0.03 * Math.sin(Math.PI * phase),
        };
    });

    const motion: Motion = (timeS) => {
        const activity = computeActivity(timeS, standingIntervalsS);
        return activity === 1 ? walkingMotion(timeS) : fadeToRest(walkingMotion(timeS), activity);
    };

    const contactTimestampsS = Array.from({ length: Math.ceil(durationS / stepTimeS) }, (_, step) =>
        invertPhase(getPhase, step, stepTimeS),
    ).filter((timeS) => timeS <= durationS && computeActivity(timeS, standingIntervalsS) >= 0.5);
    return { samples: sampleMotion(motion, durationS, sampling), contactTimestampsS };
}
