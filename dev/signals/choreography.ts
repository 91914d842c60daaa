import type { Pose } from './rigid-body';

type Coordinate = 'forwardM' | 'heightM' | 'headingRad' | 'forwardLeanRad';

interface Interval {
    startS: number;
    durationS: number;
}

const SEATED_LEAN_RAD = -0.15;
/** Amplitudes of the gait oscillations per metre of step length. */
const BOUNCE_RATIO = 0.025;
const SIDE_SHIFT_RATIO = 0.03;
const PELVIC_ROTATION_RAD_PER_M = 0.12;
const PELVIC_DROP_RAD_PER_M = 0.06;

function getElapsedShare({ startS, durationS }: Interval, timeS: number): number {
    return Math.min(Math.max((timeS - startS) / durationS, 0), 1);
}

/** The minimum-jerk profile of Flash and Hogan 1985, from 0 to 1. */
function getMinimumJerkProgress(share: number): number {
    return share * share * share * (10 - 15 * share + 6 * share * share);
}

/** Builds a pose over time as a sum of smooth movements, which may overlap. It starts seated. */
export class Choreography {
    private readonly moves: (Interval & { coordinate: Coordinate; change: number })[] = [];
    private readonly walks: (Interval & { stepCount: number; stepLengthM: number })[] = [];

    /** @param timeS The time at which the next movement starts. Only `wait` advances it. */
    constructor(public timeS: number) {}

    wait(durationS: number): void {
        this.timeS += durationS;
    }

    move(coordinate: Coordinate, change: number, durationS: number, delayS = 0): void {
        this.moves.push({ coordinate, change, durationS, startS: this.timeS + delayS });
    }

    /** Moves along the world's forward axis, with the oscillations of each step. */
    walk(distanceM: number, stepLengthM: number, durationS: number): void {
        const stepCount = Math.abs(distanceM) / stepLengthM;
        this.move('forwardM', distanceM, durationS);
        this.walks.push({ stepCount, stepLengthM, durationS, startS: this.timeS });
    }

    getPose(timeS: number): Pose {
        const state = { forwardM: 0, heightM: 0, headingRad: 0, forwardLeanRad: SEATED_LEAN_RAD };
        for (const move of this.moves) {
            state[move.coordinate] +=
                move.change * getMinimumJerkProgress(getElapsedShare(move, timeS));
        }

        let stepWaveM = 0;
        let strideWaveM = 0;
        for (const walk of this.walks) {
            const share = getElapsedShare(walk, timeS);
            const ramp = getMinimumJerkProgress(Math.min(5 * share, 5 * (1 - share), 1));
            const stridePhaseRad = Math.PI * walk.stepCount * share;
            stepWaveM += ramp * walk.stepLengthM * Math.sin(2 * stridePhaseRad);
            strideWaveM += ramp * walk.stepLengthM * Math.sin(stridePhaseRad);
        }

        return {
            positionM: [
                SIDE_SHIFT_RATIO * strideWaveM,
                state.forwardM,
                state.heightM + BOUNCE_RATIO * stepWaveM,
            ],
            headingRad: state.headingRad + PELVIC_ROTATION_RAD_PER_M * strideWaveM,
            forwardLeanRad: state.forwardLeanRad,
            rightLeanRad: PELVIC_DROP_RAD_PER_M * strideWaveM,
        };
    }
}
