import { runToCompletion } from './computation';
import type { SampleTable } from './samples';
import { prepareSignal } from './signal/prepare';
import { assessSampling } from './signal/quality';
import { computeVariance } from './signal/statistics';
import { buildTimeline } from './signal/timeline';
import { computeSway } from './sway/sway';

export interface SensorReport {
    verdict: 'fit' | 'limited' | 'noisy' | 'unfit';
    measuredRateHz: number;
    gapCount: number;
    hasGyroscope: boolean;
    /** Null when the samples are unusable. */
    noise: {
        /** Standard deviation of the sampling interval. */
        jitterMs: number;
        /** Root mean square of the three axes' standard deviations. */
        rmsMps2: number;
        /** The sway velocity that the noise alone would read. */
        swayVelocityMps3: number;
    } | null;
}

/** Half the default low-risk limit of quiet stance. */
const MAX_NOISE_SWAY_VELOCITY_MPS3 = 0.2;

/** Judges a few seconds of samples from a phone at rest. */
export function checkSensor(samples: SampleTable, targetRateHz: number): SensorReport {
    const { timestampsS } = buildTimeline(samples);
    const { measuredRateHz, gapCount } = assessSampling(timestampsS, targetRateHz);
    const sampling = {
        measuredRateHz,
        gapCount,
        hasGyroscope: samples.gyroX.some(Number.isFinite),
    };
    const { signal, qualityFlags } = runToCompletion(prepareSignal(samples, targetRateHz));
    if (!signal) {
        return { ...sampling, verdict: 'unfit', noise: null };
    }

    const intervalsS = timestampsS
        .subarray(1)
        .map((timestampS, index) => timestampS - timestampsS[index]);
    const { x, y, z } = signal.acceleration;
    const noise = {
        jitterMs: 1000 * Math.sqrt(computeVariance(intervalsS)),
        rmsMps2: Math.sqrt((computeVariance(x) + computeVariance(y) + computeVariance(z)) / 3),
        swayVelocityMps3: computeSway(signal).metrics.swayVelocityMps3,
    };
    if (noise.swayVelocityMps3 > MAX_NOISE_SWAY_VELOCITY_MPS3) {
        return { ...sampling, noise, verdict: 'noisy' };
    }
    return { ...sampling, noise, verdict: qualityFlags.length > 0 ? 'limited' : 'fit' };
}
