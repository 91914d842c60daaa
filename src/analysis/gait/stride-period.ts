import { RHYTHM_RATE_HZ } from './gait-signal';
import type { RhythmSignal } from './gait-signal';
import { computeLagProduct } from '../signal/correlation';
import { findPeakIndices, interpolatePeak } from '../signal/series';

export interface StridePeriod {
    /** In samples of the rhythm signal; fractional. */
    strideLag: number;
    /** Autocorrelation of the acceleration at that lag, from −1 to 1. */
    periodicity: number;
}

/** 185 to 34 steps per minute. */
const STRIDE_TIME_RANGE_S = { min: 0.65, max: 3.5 };

function computeAutocorrelation(values: Float64Array, maxLag: number): number[] {
    const energy = computeLagProduct(values, 0);
    return Array.from({ length: maxLag + 1 }, (_, lag) =>
        energy > 0 ? computeLagProduct(values, lag) / energy : 0,
    );
}

/** Share of a signal's power at two cycles per `strideLag`, from its autocorrelation. */
function computeStepPower(autocorrelation: number[], strideLag: number): number {
    let sum = 0;
    for (let lag = 0; lag < strideLag; lag++) {
        sum += autocorrelation[lag] * Math.cos((4 * Math.PI * lag) / strideLag);
    }
    return (2 * sum) / strideLag;
}

/**
 * Estimates the stride period of a few seconds of signal, or returns null if nothing repeats.
 *
 * All three axes repeat after a stride, so the candidates are the peaks of their mean
 * autocorrelation. A step and a multiple of the stride are peaks too. The stride is the one that
 * holds exactly two bursts of loading, so each peak is weighted by the loading's power at two
 * cycles per period.
 */
export function estimateStridePeriod({ axes, loading }: RhythmSignal): StridePeriod | null {
    const maxLag = Math.min(STRIDE_TIME_RANGE_S.max * RHYTHM_RATE_HZ, loading.length >> 1) + 1;
    const [vertical, anteroposterior, mediolateral] = axes.map((values) =>
        computeAutocorrelation(values, maxLag),
    );
    const correlations = vertical.map(
        (value, lag) => (value + anteroposterior[lag] + mediolateral[lag]) / 3,
    );
    const loadingCorrelations = computeAutocorrelation(loading, maxLag);

    let best: StridePeriod | null = null;
    let bestScore = 0;
    for (const peakLag of findPeakIndices(correlations)) {
        const strideLag = interpolatePeak(correlations, peakLag);
        const periodicity = correlations[peakLag];
        const score = Math.max(periodicity, 0) * computeStepPower(loadingCorrelations, strideLag);
        if (score > bestScore && strideLag >= STRIDE_TIME_RANGE_S.min * RHYTHM_RATE_HZ) {
            best = { strideLag, periodicity };
            bestScore = score;
        }
    }
    return best;
}
