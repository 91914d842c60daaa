import type { FailureReason, QualityFlag } from '../outcome';

interface SamplingQuality {
    measuredRateHz: number;
    gapCount: number;
    /** Share of the time that lies inside gaps, from 0 to 1. */
    gapFraction: number;
    /** Set when the samples support no signal-based metric. */
    failureReason: FailureReason | null;
    qualityFlags: QualityFlag[];
}

const MIN_SAMPLE_RATE_HZ = 25;
const MAX_GAP_FRACTION = 0.1;
const MIN_RATE_RATIO = 0.8;

/** 100 ms, plus a margin for the floating-point difference of two timestamps. */
const GAP_THRESHOLD_S = 0.1 + 1e-9;

/** Judges strictly increasing timestamps against the sampling rate that was requested, if known. */
export function assessSampling(timestampsS: Float64Array, targetRateHz?: number): SamplingQuality {
    const count = timestampsS.length;
    let gapCount = 0;
    let gapDurationS = 0;
    for (let index = 1; index < count; index++) {
        const intervalS = timestampsS[index] - timestampsS[index - 1];
        if (intervalS > GAP_THRESHOLD_S) {
            gapCount += 1;
            gapDurationS += intervalS;
        }
    }

    const durationS = count < 2 ? 0 : timestampsS[count - 1] - timestampsS[0];
    const measuredRateHz = durationS > 0 ? (count - 1) / durationS : 0;
    const gapFraction = durationS > 0 ? gapDurationS / durationS : 0;

    let failureReason: FailureReason | null = null;
    if (measuredRateHz < MIN_SAMPLE_RATE_HZ - 1e-9) {
        failureReason = 'sampleRateTooLow';
    } else if (gapFraction > MAX_GAP_FRACTION) {
        failureReason = 'tooManyGaps';
    }

    const qualityFlags: QualityFlag[] = [];
    if (measuredRateHz < MIN_RATE_RATIO * (targetRateHz ?? 0)) {
        qualityFlags.push('lowSampleRate');
    }
    if (gapCount > 0) {
        qualityFlags.push('gaps');
    }
    return { measuredRateHz, gapCount, gapFraction, failureReason, qualityFlags };
}
