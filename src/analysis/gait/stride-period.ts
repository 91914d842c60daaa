import { RHYTHM_RATE_HZ } from './gait-signal';
import { computeLagProduct } from '../signal/correlation';
import { findPeakIndices, interpolatePeak } from '../signal/series';

/** 185 to 34 steps per minute. */
const STRIDE_TIME_RANGE_S = { min: 0.65, max: 3.5 };

/** Least share of the vertical power at the step frequency. A vibration has none there. */
const MIN_STEP_POWER = 0.05;

function computeAutocorrelation(values: Float64Array, maxLag: number): number[] {
    const energy = computeLagProduct(values, 0);
    return Array.from({ length: maxLag + 1 }, (_, lag) =>
        energy > 0 ? computeLagProduct(values, lag) / energy : 0,
    );
}

/** Share of a signal's power at two cycles per `strideLag`, from its autocorrelation. */
function computeStepPower(autocorrelation: number[], strideLag: number): number {
    let sum = 0;
    for (let lag = 0; lag < strideLag + 0.5; lag++) {
        // The part of the sample's interval, lag ± 0.5, that lies between 0 and `strideLag`.
        const width = Math.min(lag + 0.5, strideLag) - Math.max(lag - 0.5, 0);
        sum += width * autocorrelation[lag] * Math.cos((4 * Math.PI * lag) / strideLag);
    }
    return (2 * sum) / strideLag;
}

/**
 * Estimates the stride period of a few seconds of `RhythmSignal.axes`, in fractional samples, or
 * returns null if nothing repeats as a stride does.
 *
 * All three axes repeat after a stride, so the candidates are the peaks of their mean
 * autocorrelation. A step and a multiple of the stride can be peaks too. The stride is the period
 * in which the body rises twice, so each peak is weighted by the vertical amplitude at two cycles
 * per period.
 */
export function estimateStrideLag(axes: Float64Array[]): number | null {
    const maxLag = Math.min(STRIDE_TIME_RANGE_S.max * RHYTHM_RATE_HZ, axes[0].length >> 1) + 1;
    const [vertical, anteroposterior, mediolateral] = axes.map((values) =>
        computeAutocorrelation(values, maxLag),
    );
    const correlations = vertical.map(
        (value, lag) => (value + anteroposterior[lag] + mediolateral[lag]) / 3,
    );

    let bestLag: number | null = null;
    let bestScore = 0;
    for (const peakLag of findPeakIndices(correlations)) {
        const strideLag = interpolatePeak(correlations, peakLag);
        const stepPower = computeStepPower(vertical, strideLag);
        const score = correlations[peakLag] * Math.sqrt(stepPower);
        const isPlausible =
            strideLag >= STRIDE_TIME_RANGE_S.min * RHYTHM_RATE_HZ && stepPower >= MIN_STEP_POWER;
        if (isPlausible && score > bestScore) {
            bestLag = strideLag;
            bestScore = score;
        }
    }
    return bestLag;
}
