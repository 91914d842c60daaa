import { randomLcg } from 'd3-random';

import type { SampleTable } from '@/analysis/samples';

import { createPoseMotion } from './rigid-body';
import { sampleMotion } from './sampling';
import type { SamplingOptions } from './sampling';

interface StandingOptions extends SamplingOptions {
    durationS: number;
    /** Multiplies the sway. At 1 the sway velocity is about 0.3 m/s³. */
    swayScale?: number;
}

const SWAY_BAND_HZ = { min: 0.06, max: 2.2 };
const COMPONENT_COUNT = 14;
const PHONE_HEIGHT_M = 1;
/** The lumbar curve tilts a phone on the lower back forward. */
const MOUNTING_LEAN_RAD = 0.15;
const FORWARD_AMPLITUDE_RAD = 0.0025;
const LATERAL_AMPLITUDE_RAD = 0.0016;

/**
 * A lean angle: sinusoids at log-spaced frequencies with random phases, whose amplitude falls with
 * frequency as body sway does.
 */
function createLean(amplitudeRad: number, getUniform: () => number): (timeS: number) => number {
    const components = Array.from({ length: COMPONENT_COUNT }, (_, index) => {
        const bandPosition = (index + 0.35 + 0.3 * getUniform()) / COMPONENT_COUNT;
        const frequencyHz =
            SWAY_BAND_HZ.min * (SWAY_BAND_HZ.max / SWAY_BAND_HZ.min) ** bandPosition;
        return {
            rateRadps: 2 * Math.PI * frequencyHz,
            phaseRad: 2 * Math.PI * getUniform(),
            weight: 1 / (1 + (frequencyHz / 0.4) ** 1.8),
        };
    });
    return (timeS) =>
        amplitudeRad *
        components.reduce(
            (sum, { rateRadps, phaseRad, weight }) =>
                sum + weight * Math.sin(rateRadps * timeS + phaseRad),
            0,
        );
}

/**
 * Quiet stance with an upright phone on the lower back: an inverted pendulum about the ankles.
 * The motion depends on `seed` and `swayScale` only, so other options resample the same sway.
 */
export function generateStanding({
    durationS,
    swayScale = 1,
    ...sampling
}: StandingOptions): SampleTable {
    const getUniform = randomLcg(sampling.seed ?? 1);
    const getForwardLean = createLean(swayScale * FORWARD_AMPLITUDE_RAD, getUniform);
    const getRightLean = createLean(swayScale * LATERAL_AMPLITUDE_RAD, getUniform);

    const motion = createPoseMotion((timeS) => {
        const forwardLeanRad = getForwardLean(timeS);
        const rightLeanRad = getRightLean(timeS);
        return {
            positionM: [PHONE_HEIGHT_M * rightLeanRad, PHONE_HEIGHT_M * forwardLeanRad, 0],
            headingRad: 0,
            forwardLeanRad: MOUNTING_LEAN_RAD + forwardLeanRad,
            rightLeanRad,
        };
    });
    return sampleMotion(motion, durationS, sampling);
}

/** A phone at rest on a table with its screen up. */
export function generateTablePhone({
    durationS,
    ...sampling
}: Omit<StandingOptions, 'swayScale'>): SampleTable {
    const motion = createPoseMotion(() => ({
        positionM: [0, 0, 0],
        headingRad: 0,
        forwardLeanRad: Math.PI / 2,
        rightLeanRad: 0,
    }));
    return sampleMotion(motion, durationS, sampling);
}
