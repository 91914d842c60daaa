import { scaleLinear } from 'd3-scale';

import type { ColorName } from '@/theme/tokens';

import { drawGrid, drawXLabel, drawYLabels, getPlotRanges } from './axes';
import { decimateMinMax } from './decimate';
import { traceEllipse, traceLine, traceRectangle } from './shapes';
import type { Drawing, Point, Shape } from './shapes';

/** Evenly spaced values: index `i` lies at `startX + i * stepX`. */
export interface Series {
    values: ArrayLike<number>;
    startX: number;
    stepX: number;
    color?: ColorName;
    isDashed?: boolean;
}

export interface Region {
    startX: number;
    endX: number;
    label: string;
}

export interface LineChart {
    series: Series[];
    xDomain: [number, number];
    xUnit: string;
    /** The y axis spans at least this much, so that noise is not magnified. */
    minYSpan?: number;
    /** Positions marked with a dot on the first series. */
    markerXs?: number[];
    regions?: Region[];
}

const DEFAULT_HEIGHT = 168;

function getPoints({ values, startX, stepX }: Series, width: number): Point[] {
    return decimateMinMax(values, width).map((index) => [startX + index * stepX, values[index]]);
}

function getYDomain(points: Point[], minSpan: number): number[] {
    const values = points.length > 0 ? points.map(([, value]) => value) : [0];
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const padding = Math.max((minSpan - (max - min)) / 2, 0.04 * (max - min));
    return [min - padding, max + padding];
}

export function drawLineChart(chart: LineChart, width: number, height = DEFAULT_HEIGHT): Drawing {
    const { series, xDomain, xUnit, minYSpan = 0.01, markerXs = [], regions = [] } = chart;
    const { xRange, yRange } = getPlotRanges(width, height);
    const regionLabelY = yRange[1];
    const pointLists = series.map((line) => getPoints(line, width));
    const x = scaleLinear(xDomain, xRange);
    const y = scaleLinear(getYDomain(pointLists.flat(), minYSpan), [
        yRange[0],
        yRange[1] + (regions.length > 0 ? 12 : 0),
    ]);

    const regionShapes = regions.flatMap(({ startX, endX, label }, index): Shape[] => [
        {
            path: traceRectangle([x(startX), x(endX)], [0, yRange[0]]),
            fill: index % 2 === 0 ? 'accentTint' : undefined,
        },
        { text: label, x: x((startX + endX) / 2), y: regionLabelY, color: 'text' },
    ]);
    const lines = series.map(({ color = 'accentLine', isDashed }, index): Shape => ({
        path: traceLine(pointLists[index].map(([atX, value]) => [x(atX), y(value)])),
        stroke: color,
        strokeWidth: 1.6,
        isDashed,
    }));
    const markers = markerXs.flatMap((markerX): Shape[] => {
        const { values, startX, stepX } = series[0];
        const value: number | undefined = values[Math.round((markerX - startX) / stepX)];
        return value === undefined
            ? []
            : [{ path: traceEllipse([x(markerX), y(value)], 3.5), fill: 'text', stroke: 'card' }];
    });
    const xLabels = x
        .ticks(Math.floor(width / 70))
        .map((tick) => drawXLabel(`${tick} ${xUnit}`.trim(), x(tick), width, height));

    return {
        width,
        height,
        shapes: [
            ...regionShapes,
            ...drawGrid(y, xRange),
            ...drawYLabels(y),
            ...xLabels,
            ...lines,
            ...markers,
        ],
    };
}
