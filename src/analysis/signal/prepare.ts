import type { Computation } from '../computation';
import type { FailureReason, QualityFlag } from '../outcome';
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import type { SampleTable } from '../samples';
import { computeBodyAxes } from './body-axes';
import type { BodyAxes, Vector, VectorSignal } from './body-axes';
import { assessSampling } from './quality';
import { resampleColumn } from './resample';
import { computeMean } from './statistics';
import { buildTimeline } from './timeline';
import type { Timeline } from './timeline';

/** Acceleration on the 100 Hz grid. Grid index `i` lies at `startS + i / GRID_RATE_HZ`. */
export interface PreparedSignal {
    startS: number;
    acceleration: VectorSignal;
    axes: BodyAxes;
    /** Resamples further columns through `resampleColumn`. */
    timeline: Timeline;
}

type Preparation = { qualityFlags: QualityFlag[] } & (
    { signal: PreparedSignal; failureReason: null } | { signal: null; failureReason: FailureReason }
);

/** The mean acceleration of a carried phone is gravity; outside this range the units are wrong. */
const MIN_GRAVITY_MPS2 = 0.5 * STANDARD_GRAVITY_MPS2;
const MAX_GRAVITY_MPS2 = 1.5 * STANDARD_GRAVITY_MPS2;

/** Cleans, checks and resamples the acceleration: the first step of every signal analysis. */
export function* prepareSignal(
    samples: SampleTable,
    targetRateHz?: number,
): Computation<Preparation> {
    const timeline = buildTimeline(samples);
    yield 0.2;
    const { failureReason, qualityFlags } = assessSampling(timeline.timestampsS, targetRateHz);
    if (failureReason) {
        return { signal: null, failureReason, qualityFlags };
    }

    const x = resampleColumn(samples.accX, timeline);
    yield 0.4;
    const y = resampleColumn(samples.accY, timeline);
    yield 0.6;
    const z = resampleColumn(samples.accZ, timeline);
    yield 0.8;

    const gravity: Vector = [computeMean(x), computeMean(y), computeMean(z)];
    const gravityMps2 = Math.hypot(...gravity);
    if (!(gravityMps2 >= MIN_GRAVITY_MPS2 && gravityMps2 <= MAX_GRAVITY_MPS2)) {
        return { signal: null, failureReason: 'implausibleSignal', qualityFlags };
    }

    const signal = {
        startS: timeline.timestampsS[0],
        acceleration: { x, y, z },
        axes: computeBodyAxes(gravity),
        timeline,
    };
    return { signal, failureReason: null, qualityFlags };
}
