import type { ScaleLinear } from 'd3-scale';

import { traceLine } from './shapes';
import type { Shape } from './shapes';

export type Scale = ScaleLinear<number, number>;

const MARGIN = { left: 34, right: 12, top: 10, bottom: 24 };
const Y_TICK_COUNT = 4;

/** Pixel ranges of the plot area; `yRange` runs from the bottom to the top. */
export function getPlotRanges(width: number, height: number) {
    return {
        xRange: [MARGIN.left, width - MARGIN.right],
        yRange: [height - MARGIN.bottom, MARGIN.top],
    };
}

export function drawGrid(y: Scale, [left, right]: number[]): Shape[] {
    return y.ticks(Y_TICK_COUNT).map((tick) => ({
        path: traceLine([
            [left, y(tick)],
            [right, y(tick)],
        ]),
        stroke: 'border',
    }));
}

export function drawYLabels(y: Scale): Shape[] {
    const formatTick = y.tickFormat(Y_TICK_COUNT);
    return y
        .ticks(Y_TICK_COUNT)
        .map((tick) => ({ text: formatTick(tick), x: MARGIN.left - 6, y: y(tick), anchor: 'end' }));
}

/** A label near the right edge ends there, so that it is not clipped. */
export function drawXLabel(text: string, x: number, width: number, height: number): Shape {
    const isAtEdge = x + text.length * 3.3 > width;
    return { text, x: isAtEdge ? width : x, y: height - 8, anchor: isAtEdge ? 'end' : 'middle' };
}
