import type { Computation } from '../computation';
import type { GaitSignal } from './gait-signal';
import { computeLagProduct } from '../signal/correlation';
import { GRID_RATE_HZ } from '../signal/resample';
import { subtractMean } from '../signal/series';

/** The peak is sought within this share of the expected lag, on either side. */
const LAG_TOLERANCE = 0.25;

/** Unbiased autocovariance, pooled over zero-mean segments. */
function computeAutocovariance(segments: Float64Array[], lag: number): number {
    let sum = 0;
    let count = 0;
    for (const segment of segments.filter(({ length }) => length > lag)) {
        sum += computeLagProduct(segment, lag);
        count += segment.length - lag;
    }
    return sum / count;
}

/** Climbs from `expectedLag` in both directions and returns the higher of the peaks reached. */
function* findPeakAutocovariance(segments: Float64Array[], expectedLag: number) {
    const startValue = computeAutocovariance(segments, expectedLag);
    let peakValue = startValue;
    for (const direction of [-1, 1]) {
        let previousValue = startValue;
        for (let offset = 1; offset <= LAG_TOLERANCE * expectedLag; offset++) {
            yield 0;
            const value = computeAutocovariance(segments, expectedLag + direction * offset);
            if (!(value > previousValue)) {
                break;
            }
            previousValue = value;
        }
        peakValue = Math.max(peakValue, previousValue);
    }
    return peakValue;
}

/**
 * Step and stride regularity: the unbiased autocorrelation of the vertical acceleration, pauses
 * left out, at its peaks near one step and one stride. Identical steps or strides give 1.
 */
export function* computeRegularity(
    { vertical, startS }: GaitSignal,
    runs: number[][],
    strideTimeS: number,
): Computation<{ stepRegularity: number; strideRegularity: number }> {
    const countSamples = (durationS: number) => Math.round(durationS * GRID_RATE_HZ);
    const segments = runs.map((run) =>
        subtractMean(
            vertical.subarray(
                countSamples(run[0] - startS),
                countSamples(run[run.length - 1] - startS),
            ),
        ),
    );
    yield 0;
    const variance = computeAutocovariance(segments, 0);
    const stepPeak = yield* findPeakAutocovariance(segments, countSamples(strideTimeS / 2));
    const stridePeak = yield* findPeakAutocovariance(segments, countSamples(strideTimeS));
    return {
        stepRegularity: Math.min(stepPeak / variance, 1),
        strideRegularity: Math.min(stridePeak / variance, 1),
    };
}
