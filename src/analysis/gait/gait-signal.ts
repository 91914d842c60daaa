import type { Computation } from '../computation';
import { projectOntoAxis } from '../signal/body-axes';
import type { Vector } from '../signal/body-axes';
import { applyLowPass } from '../signal/butterworth';
import { computeDotProduct, computeLagProduct } from '../signal/correlation';
import type { PreparedSignal } from '../signal/prepare';
import { GRID_RATE_HZ } from '../signal/resample';

/** Slow signals at `RHYTHM_RATE_HZ`, with zero mean, from which the steps are counted. */
export interface RhythmSignal {
    /**
     * Vertical, anteroposterior and mediolateral acceleration in m/s², each made uncorrelated with
     * the earlier ones: motion along one oblique line must not count as three axes that agree.
     */
    axes: Float64Array[];
    /** Has one burst per step; see `computeLoading`. */
    loading: Float64Array;
}

export interface GaitSignal {
    /** Time of the first sample, on the `t` axis of the recording. */
    startS: number;
    /** Low-passed acceleration on the 100 Hz grid, in m/s². */
    vertical: Float64Array;
    anteroposterior: Float64Array;
    rhythm: RhythmSignal;
}

const DECIMATION_FACTOR = 5;
export const RHYTHM_RATE_HZ = GRID_RATE_HZ / DECIMATION_FACTOR;

const GAIT_CUTOFF_HZ = 10;

/** From below the slowest stride frequency to above the fastest step frequency. */
const RHYTHM_BAND_HZ = { min: 0.25, max: 4 };

/** Seconds since the first sample at a fractional index of a rhythm signal. */
export function getRhythmTimeS(index: number): number {
    return (index * DECIMATION_FACTOR + (DECIMATION_FACTOR - 1) / 2) / GRID_RATE_HZ;
}

/**
 * When a foot takes the body's weight, the trunk is pushed upward, braked and jolted. The loading
 * signal is upward jerk + backward jerk / 2 + jerk magnitude. Braking counts half because it alone
 * depends on how the phone is worn. The magnitude remains in a slow gait with little vertical motion.
 */
function computeLoading(
    vertical: Float64Array,
    anteroposterior: Float64Array,
    mediolateral: Float64Array,
): Float64Array {
    const { sqrt } = Math;
    const count = vertical.length;
    const loading = new Float64Array(count);
    for (let index = 1; index < count; index++) {
        const upward = vertical[index] - vertical[index - 1];
        const backward = anteroposterior[index - 1] - anteroposterior[index];
        const lateral = mediolateral[index] - mediolateral[index - 1];
        loading[index] =
            upward + backward / 2 + sqrt(upward * upward + backward * backward + lateral * lateral);
    }
    return loading;
}

function decimateByMean(values: Float64Array): Float64Array {
    const factor = DECIMATION_FACTOR;
    const count = Math.floor(values.length / factor);
    const decimated = new Float64Array(count);
    for (let index = 0, sourceIndex = 0; index < count; index++) {
        let sum = 0;
        for (const endIndex = sourceIndex + factor; sourceIndex < endIndex; sourceIndex++) {
            sum += values[sourceIndex];
        }
        decimated[index] = sum / factor;
    }
    return decimated;
}

function extractRhythm(values: Float64Array): Float64Array {
    const rhythm = applyLowPass(decimateByMean(values), RHYTHM_BAND_HZ.max, RHYTHM_RATE_HZ);
    const trend = applyLowPass(rhythm, RHYTHM_BAND_HZ.min, RHYTHM_RATE_HZ);
    const count = rhythm.length;
    for (let index = 0; index < count; index++) {
        rhythm[index] -= trend[index];
    }
    return rhythm;
}

/** Gram-Schmidt orthogonalization, in place. The first signal is unchanged. */
function decorrelateSignals(signals: Float64Array[]): void {
    signals.forEach((basis, basisIndex) => {
        const count = basis.length;
        const energy = computeLagProduct(basis, 0);
        for (const values of signals.slice(basisIndex + 1)) {
            const weight = energy > 0 ? computeDotProduct(values, 0, basis, 0, count) / energy : 0;
            for (let index = 0; index < count; index++) {
                values[index] -= weight * basis[index];
            }
        }
    });
}

function* filterAxis({ acceleration }: PreparedSignal, axis: Vector, progress: number) {
    const projected = projectOntoAxis(acceleration, axis);
    yield progress;
    const filtered = applyLowPass(projected, GAIT_CUTOFF_HZ, GRID_RATE_HZ);
    yield progress;
    return filtered;
}

/** Derives every signal that the step detection, the gait measures and the exponent read. */
export function* buildGaitSignal(signal: PreparedSignal): Computation<GaitSignal> {
    const vertical = yield* filterAxis(signal, signal.axes.verticalAxis, 0.2);
    const anteroposterior = yield* filterAxis(signal, signal.axes.anteroposteriorAxis, 0.4);
    const mediolateral = yield* filterAxis(signal, signal.axes.mediolateralAxis, 0.6);
    const loading = computeLoading(vertical, anteroposterior, mediolateral);

    const rhythms: Float64Array[] = [];
    for (const values of [loading, vertical, anteroposterior, mediolateral]) {
        yield 0.7 + 0.07 * rhythms.length;
        rhythms.push(extractRhythm(values));
    }
    const rhythm = { loading: rhythms[0], axes: rhythms.slice(1) };
    yield 1;
    decorrelateSignals(rhythm.axes);
    return { startS: signal.startS, vertical, anteroposterior, rhythm };
}
