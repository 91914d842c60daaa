import { randomLcg } from 'd3-random';

import type { SampleTable } from '@/analysis/samples';

import { Choreography } from './choreography';
import { removeGyroscope } from './perturb';
import { createPoseMotion } from './rigid-body';
import { sampleMotion } from './sampling';
import type { SamplingOptions } from './sampling';

interface TransferOptions extends SamplingOptions {
    /** Multiplies the duration of every movement. 1 is a healthy older adult; 3 is very slow. */
    timeScale?: number;
    /** Time from the start tone to the first movement. */
    reactionS?: number;
    /** Time recorded after the subject has sat down. */
    tailS?: number;
    /** Height that the lower back gains in a full rise. */
    riseHeightM?: number;
    /** The first attempt lifts the subject by a third of the height, and they drop back. */
    hasFailedFirstRise?: boolean;
    /** Time spent standing still after the first rise and, in a TUG, after each turn. */
    standingPauseS?: number;
    /** Time spent stooping, a third of the way down, in the last descent. */
    descentPauseS?: number;
    hasGyroscope?: boolean;
}

/** Seat-off, mid-rise and seat contact are at 5%, 50% and 90% of the change in height. */
interface GeneratedTransfers {
    samples: SampleTable;
    firstSeatOffS: number;
    riseTimestampsS: number[];
    lastSeatContactS: number;
}

interface GeneratedTug extends GeneratedTransfers {
    turn: { startS: number; endS: number };
    peakTurnVelocityDegps: number;
}

const WALK_DISTANCE_M = 3;
const STEP_LENGTH_M = 0.55;
const TRANSFER_LEAN_RAD = 0.6;
/** The pelvis tilts back in sitting and forward in standing. */
const POSTURE_LEAN_CHANGE_RAD = 0.3;
const SEAT_TO_FEET_M = 0.3;
const PARTIAL_SHARE = 1 / 3;

/** Shares of its duration at which a minimum-jerk movement has covered 5% and 90%. */
const SEAT_OFF_TIME_SHARE = 0.189;
const SEAT_CONTACT_TIME_SHARE = 0.753;
/** Peak over mean speed of a minimum-jerk movement. */
const PEAK_SPEED_RATIO = 1.875;

/** The movements of both tests, played one after another, with the true time of each event. */
function createSubject({
    timeScale = 1,
    reactionS = 0.4,
    tailS = 2.5,
    riseHeightM = 0.38,
    hasFailedFirstRise = false,
    descentPauseS = 0,
    hasGyroscope = true,
    ...sampling
}: TransferOptions) {
    const getUniform = randomLcg(sampling.seed ?? 1);
    const body = new Choreography(reactionS);
    const rises: { seatOffS: number; midpointS: number }[] = [];
    let lastSeatContactS = NaN;

    /** Durations vary by up to 8% from one movement to the next. */
    const scaleDuration = (durationS: number) =>
        durationS * timeScale * (0.92 + 0.16 * getUniform());

    /** Moves up (`share` > 0) or down by a share of the full height; returns the duration. */
    const changeHeight = (share: number, baseDurationS: number) => {
        const durationS = scaleDuration(baseDurationS);
        body.move('heightM', share * riseHeightM, durationS);
        body.move('forwardM', share * SEAT_TO_FEET_M, durationS);
        body.move('forwardLeanRad', share * POSTURE_LEAN_CHANGE_RAD, durationS);
        return durationS;
    };

    const flexTrunk = () => {
        const durationS = scaleDuration(0.55);
        body.move('forwardLeanRad', TRANSFER_LEAN_RAD, durationS);
        body.wait(0.4 * durationS);
    };

    const extendTrunk = (delayS: number) => {
        body.move('forwardLeanRad', -TRANSFER_LEAN_RAD, scaleDuration(0.65), delayS);
    };

    const descend = (share: number) => {
        const durationS = changeHeight(-share, 0.5 + 0.5 * share);
        extendTrunk(0.6 * durationS);
        lastSeatContactS = body.timeS + SEAT_CONTACT_TIME_SHARE * durationS;
        body.wait(durationS + scaleDuration(0.1));
    };

    const rise = () => {
        if (hasFailedFirstRise && rises.length === 0) {
            flexTrunk();
            body.wait(changeHeight(PARTIAL_SHARE, 0.6));
            descend(PARTIAL_SHARE);
            body.wait(scaleDuration(0.6));
        }
        flexTrunk();
        const durationS = changeHeight(1, 0.85);
        extendTrunk(0.4 * durationS);
        rises.push({
            seatOffS: body.timeS + SEAT_OFF_TIME_SHARE * durationS,
            midpointS: body.timeS + durationS / 2,
        });
        body.wait(0.9 * durationS);
    };

    const sit = (isLast: boolean) => {
        flexTrunk();
        const hasPause = isLast && descentPauseS > 0;
        if (hasPause) {
            body.wait(changeHeight(-PARTIAL_SHARE, 0.6) + descentPauseS);
        }
        descend(hasPause ? 1 - PARTIAL_SHARE : 1);
    };

    const record = (): GeneratedTransfers => {
        const motion = createPoseMotion((timeS) => body.getPose(timeS));
        const samples = sampleMotion(motion, body.timeS + tailS, sampling);
        return {
            samples: hasGyroscope ? samples : removeGyroscope(samples),
            firstSeatOffS: rises[0].seatOffS,
            riseTimestampsS: rises.map(({ midpointS }) => midpointS),
            lastSeatContactS,
        };
    };

    return { body, scaleDuration, rise, sit, record };
}

/** Subjects that the healthy reference recordings lack. Each applies to both tests. */
export const IMPAIRED_SUBJECTS: Record<string, TransferOptions> = {
    'three times slower': { timeScale: 3 },
    'failed first rise': { timeScale: 1.5, hasFailedFirstRise: true },
    'pauses while standing': { timeScale: 1.5, standingPauseS: 5 },
    'stoops before sitting': { timeScale: 1.5, descentPauseS: 2 },
    'low rise': { timeScale: 1.5, riseHeightM: 0.26 },
    'late start': { reactionS: 6 },
};

/** A Timed Up and Go of about 10 s × `timeScale`, with an upright phone on the lower back. */
export function generateTug(options: TransferOptions = {}): GeneratedTug {
    const { timeScale = 1, standingPauseS = 0 } = options;
    const { body, scaleDuration, rise, sit, record } = createSubject(options);
    const stepLengthM = STEP_LENGTH_M / Math.sqrt(timeScale);

    const walk = (distanceM: number) => {
        const durationS = scaleDuration(2.6);
        body.walk(distanceM, stepLengthM, durationS);
        body.wait(0.9 * durationS);
    };
    const turnAround = (baseDurationS: number) => {
        const startS = body.timeS;
        const durationS = scaleDuration(baseDurationS);
        body.move('headingRad', Math.PI, durationS);
        body.wait(0.85 * durationS + standingPauseS);
        return { startS, endS: startS + durationS };
    };

    rise();
    body.wait(standingPauseS);
    walk(WALK_DISTANCE_M);
    const turn = turnAround(1.9);
    walk(-WALK_DISTANCE_M);
    turnAround(1.5);
    sit(true);
    const peakTurnVelocityDegps = (PEAK_SPEED_RATIO * 180) / (turn.endS - turn.startS);
    return { ...record(), turn, peakTurnVelocityDegps };
}

/** Chair stands, five in about 11.5 s × `timeScale`, with an upright phone on the lower back. */
export function generateChairStand({
    riseCount = 5,
    ...options
}: TransferOptions & { riseCount?: number } = {}): GeneratedTransfers {
    const { body, rise, sit, record } = createSubject(options);
    for (let index = 0; index < riseCount; index++) {
        rise();
        body.wait(index === 0 ? (options.standingPauseS ?? 0) : 0);
        sit(index === riseCount - 1);
    }
    return record();
}
