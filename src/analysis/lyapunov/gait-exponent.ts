import { scaleProgress } from '../computation';
import type { Computation } from '../computation';
import { computeDivergenceCurve } from './divergence';
import type { DivergenceOptions } from './divergence';
import { fitLine } from './line-fit';
import type { Line } from './line-fit';
import type { GaitSignal } from '../gait/gait-signal';
import { applyLowPass } from '../signal/butterworth';
import { computeLagProduct } from '../signal/correlation';
import { GRID_RATE_HZ } from '../signal/resample';
import { subtractMean } from '../signal/series';
import { computeMean } from '../signal/statistics';

interface StrideWindow {
    startS: number;
    endS: number;
}

interface GaitExponent {
    /** Per stride. */
    lyapunovExponent: number;
    windowExponents: number[];
    /** Mean over the windows of ln(distance), at lags `DIVERGENCE_LAG_STRIDES` apart from 0. */
    divergenceCurve: number[];
}

/** The exponent grows with the length of the series, so every window has the same length. */
export const WINDOW_STRIDE_COUNT = 30;

const SAMPLES_PER_STRIDE = 100;
const HALF_STRIDE_LENGTH = SAMPLES_PER_STRIDE / 2;
const EMBEDDING_DIMENSION = 5;

/** Higher harmonics would move the autocorrelation's first minimum between 5 and 28 samples. */
const DELAY_CUTOFF_CYCLES_PER_STRIDE = 3;

/** Spacing of the values of a divergence curve, in strides. */
export const DIVERGENCE_LAG_STRIDES = 1 / SAMPLES_PER_STRIDE;

/** Cuts each run of contacts into consecutive windows of 30 strides and drops the remainder. */
export function cutStrideWindows(runs: number[][]): StrideWindow[] {
    const stepCount = 2 * WINDOW_STRIDE_COUNT;
    return runs.flatMap((run) =>
        Array.from({ length: Math.floor((run.length - 1) / stepCount) }, (_, index) => ({
            startS: run[index * stepCount],
            endS: run[(index + 1) * stepCount],
        })),
    );
}

/** Interpolates a window of the vertical acceleration linearly to 100 samples per stride. */
export function normalizeWindow(signal: GaitSignal, { startS, endS }: StrideWindow): Float64Array {
    const { floor, min } = Math;
    const { vertical } = signal;
    const count = WINDOW_STRIDE_COUNT * SAMPLES_PER_STRIDE;
    const startPosition = Math.max(startS - signal.startS, 0) * GRID_RATE_HZ;
    const spacing = ((endS - startS) * GRID_RATE_HZ) / count;
    const maxIndex = vertical.length - 2;
    const series = new Float64Array(count);
    for (let index = 0; index < count; index++) {
        const position = startPosition + index * spacing;
        const leftIndex = min(floor(position), maxIndex);
        const left = vertical[leftIndex];
        series[index] = left + (vertical[leftIndex + 1] - left) * (position - leftIndex);
    }
    return series;
}

/** First minimum of the autocorrelation of a smoothed copy; at most one stride. */
function findDelay(series: Float64Array): number {
    const smoothed = applyLowPass(
        subtractMean(series),
        DELAY_CUTOFF_CYCLES_PER_STRIDE,
        SAMPLES_PER_STRIDE,
    );
    let delay = 1;
    let product = computeLagProduct(smoothed, delay);
    for (; delay < SAMPLES_PER_STRIDE; delay++) {
        const nextProduct = computeLagProduct(smoothed, delay + 1);
        if (nextProduct >= product) {
            break;
        }
        product = nextProduct;
    }
    return delay;
}

export function chooseDivergenceOptions(series: Float64Array): DivergenceOptions {
    return {
        dimension: EMBEDDING_DIMENSION,
        delay: findDelay(series),
        minSeparation: HALF_STRIDE_LENGTH,
        maxLag: HALF_STRIDE_LENGTH,
    };
}

/** The fitted line of a divergence curve, over time in strides. Its slope is the exponent. */
export function fitDivergenceCurve(divergenceCurve: number[]): Line {
    return fitLine(divergenceCurve, DIVERGENCE_LAG_STRIDES);
}

/**
 * Short-term maximum Lyapunov exponent of the vertical acceleration (Rosenstein 1993, with the
 * gait conventions of Bruijn 2013). For each of the one or more `windows`:
 *
 * 1. Normalize the time axis to 100 samples per stride.
 * 2. Embed in 5 dimensions, with the first autocorrelation minimum as the delay.
 * 3. Follow each state and its nearest neighbour for half a stride and average ln(distance).
 * 4. Fit a line. The exponent is the mean slope over the windows.
 */
export function* computeGaitExponent(
    signal: GaitSignal,
    windows: StrideWindow[],
): Computation<GaitExponent> {
    const curves: number[][] = [];
    for (const [index, window] of windows.entries()) {
        const startProgress = index / windows.length;
        yield startProgress;
        const series = normalizeWindow(signal, window);
        const options = chooseDivergenceOptions(series);
        yield startProgress;
        const curve = computeDivergenceCurve(series, options);
        curves.push(yield* scaleProgress(curve, startProgress, (index + 1) / windows.length));
    }
    const windowExponents = curves.map((curve) => fitDivergenceCurve(curve).slope);
    return {
        lyapunovExponent: computeMean(windowExponents),
        windowExponents,
        divergenceCurve: curves[0].map((_, lag) => computeMean(curves.map((curve) => curve[lag]))),
    };
}
