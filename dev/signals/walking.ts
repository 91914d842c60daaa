import type { SampleTable } from '@/analysis/samples';
import { randomLcg, randomNormal } from 'd3-random';

import { createPoseMotion } from './rigid-body';
import { sampleMotion } from './sampling';
import type { SamplingOptions } from './sampling';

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

export interface Walk {
    samples: SampleTable;
    contactTimestampsS: number[];
}

/** Values of `variability` that put a 2-minute walk's exponent in each default risk band. */
export const WALK_VARIABILITY = { low: 1, moderate: 1.55, high: 3 };

/** A sinusoid of the acceleration, with its peak `peakPhase` steps after a contact. */
type Harmonic = [cyclesPerStep: number, amplitudeMps2: number, peakPhase: number];

/** Upward load after each contact, braking after a forward peak, and a lateral swing per stride. */
const HARMONICS: Record<'lateral' | 'forward' | 'vertical', Harmonic[]> = {
    lateral: [
        [0.5, 0.7, 0.3],
        [1.5, 0.6, 0.15],
        [2.5, 0.3, 0.1],
    ],
    forward: [
        [1, 1.3, -0.2],
        [2, 0.65, -0.04],
        [3, 0.35, 0.02],
    ],
    vertical: [
        [1, 2, 0.14],
        [2, 0.8, 0.14],
        [3, 0.4, 0.12],
        [4, 0.2, 0.1],
    ],
};

const PHASE_DEVIATION_STEPS = 0.025;
const AMPLITUDE_DEVIATION = 0.05;
/** Soft tissue and the belt add fast motion that does not repeat. */
const VIBRATION_M = 0.0007;
const VIBRATION_KNOTS_PER_STEP = 12;
const TRANSITION_S = 0.5;
const MOUNTING_LEAN_RAD = 0.15;
const NOISE_KNOT_COUNT = 16384;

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

    const motion = createPoseMotion((timeS) => {
        const phase = getPhase(timeS);
        const activity = computeActivity(timeS, standingIntervalsS);
        return {
            positionM: [
                activity * computeDisplacementM(HARMONICS.lateral, phase, 0),
                activity * computeDisplacementM(HARMONICS.forward, phase, 5000),
                activity * computeDisplacementM(HARMONICS.vertical, phase, 10000),
            ],
            headingRad: activity * 0.07 * Math.cos(Math.PI * phase),
            forwardLeanRad: MOUNTING_LEAN_RAD + activity * 0.015 * Math.sin(2 * Math.PI * phase),
            rightLeanRad: activity * 0.03 * Math.sin(Math.PI * phase),
        };
    });

    const contactTimestampsS = Array.from({ length: Math.ceil(durationS / stepTimeS) }, (_, step) =>
        invertPhase(getPhase, step, stepTimeS),
    ).filter((timeS) => timeS <= durationS && computeActivity(timeS, standingIntervalsS) >= 0.5);
    return { samples: sampleMotion(motion, durationS, sampling), contactTimestampsS };
}
