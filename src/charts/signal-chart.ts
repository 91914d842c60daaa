import { projectOntoAxis } from '@/analysis/signal/body-axes';
import { applyLowPass } from '@/analysis/signal/butterworth';
import type { PreparedSignal } from '@/analysis/signal/prepare';
import { GRID_RATE_HZ } from '@/analysis/signal/resample';
import { computeMean } from '@/analysis/signal/statistics';
import { t } from '@/locale';

import type { LineChart, Series } from './line-chart';

const DISPLAY_CUTOFF_HZ = 10;
const MIN_VERTICAL_SPAN_MPS2 = 2;

export function createGridSeries(values: Float64Array, startS: number): Series {
    return { values, startX: startS, stepX: 1 / GRID_RATE_HZ };
}

export function getSignalEndS({ startS, acceleration }: PreparedSignal): number {
    return startS + (acceleration.x.length - 1) / GRID_RATE_HZ;
}

function getVerticalSeries(signal: PreparedSignal, [fromS, toS]: [number, number]): Series {
    const startIndex = Math.max(Math.ceil((fromS - signal.startS) * GRID_RATE_HZ), 0);
    const endIndex = Math.floor((toS - signal.startS) * GRID_RATE_HZ) + 1;
    const { x, y, z } = signal.acceleration;
    const [windowX, windowY, windowZ] = [x, y, z].map((axis) =>
        axis.subarray(startIndex, endIndex),
    );
    const vertical = projectOntoAxis(
        { x: windowX, y: windowY, z: windowZ },
        signal.axes.verticalAxis,
    );
    const gravityMps2 = computeMean(vertical);
    const values = applyLowPass(vertical, DISPLAY_CUTOFF_HZ, GRID_RATE_HZ).map(
        (value) => value - gravityMps2,
    );
    return createGridSeries(values, signal.startS + startIndex / GRID_RATE_HZ);
}

/** The vertical acceleration in a time window, low-passed and with gravity removed. */
export function createVerticalChart(
    signal: PreparedSignal | null,
    windowS: [number, number],
): LineChart {
    return {
        series: signal ? [getVerticalSeries(signal, windowS)] : [],
        xDomain: windowS,
        xUnit: t('units.s'),
        minYSpan: MIN_VERTICAL_SPAN_MPS2,
    };
}
