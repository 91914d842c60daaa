import { scaleLinear, scaleTime } from 'd3-scale';
import dayjs from 'dayjs';

import type { MeasuredEntry } from '@/analysis/history/entry';
import { getModule } from '@/analysis/modules';
import { RISK_LEVELS } from '@/analysis/risk';
import type { RiskThresholds } from '@/analysis/risk';
import { t } from '@/locale';

import { drawXLabel, drawYLabels, getPlotRanges } from './axes';
import type { Scale } from './axes';
import { traceEllipse, traceLine, traceRectangle } from './shapes';
import type { Drawing, Point, Shape } from './shapes';

export interface Trend {
    /** At least one result of one series, oldest first. */
    entries: MeasuredEntry[];
    thresholds: RiskThresholds;
    fallDates: string[];
    norm: { value: number; label: string } | null;
}

interface TrendDrawing extends Drawing {
    /** The position of each entry. */
    points: Point[];
}

const DAY_MS = 86_400_000;
const MIN_TICKED_SPAN_MS = 10 * 60_000;
const POINT_INSET = 14;
const LABEL_WIDTH = 60;
const MIN_LABELLED_BAND_HEIGHT = 16;

/** Falls this long before the first result are still drawn. */
const FALL_LOOKBACK_MS = 365 * DAY_MS;

function createValueScale({ entries, thresholds, norm }: Trend, yRange: number[]): Scale {
    const values = [
        ...entries.map((entry) => entry.primaryValue),
        ...Object.values(thresholds),
        ...(norm ? [norm.value] : []),
    ];
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const padding = 0.22 * (max - min);
    const isPercent = getModule(entries[0].moduleId).primaryMetric.unit === 'percent';
    return scaleLinear(
        [
            Math.max(min - padding, Math.min(min, 0)),
            Math.min(max + padding, isPercent ? 100 : Infinity),
        ],
        yRange,
    );
}

/** The first corner of a band where a label covers no point. */
function findLabelPosition([left, right]: number[], bandYs: number[], points: Point[]) {
    const inset = MIN_LABELLED_BAND_HEIGHT / 2 + 1;
    const positions = [Math.min(...bandYs) + inset, Math.max(...bandYs) - inset].flatMap((y) => [
        { x: left + 6, y, anchor: 'start' as const },
        { x: right - 6, y, anchor: 'end' as const },
    ]);
    const isClear = ({ x, y }: { x: number; y: number }) =>
        points.every(
            ([pointX, pointY]) => Math.abs(pointX - x) > LABEL_WIDTH || Math.abs(pointY - y) > 14,
        );
    return positions.find(isClear) ?? positions[0];
}

/** The bands are named as well as coloured, so that they survive black-and-white print. */
function drawBands(
    { entries, thresholds }: Trend,
    y: Scale,
    xRange: number[],
    points: Point[],
): Shape[] {
    const [bottom, top] = y.range();
    const isLowOnTop = getModule(entries[0].moduleId).riskScale.direction === 'higherIsBetter';
    const limitYs = [y(thresholds.lowRiskLimit), y(thresholds.highRiskLimit)];
    const edges = isLowOnTop ? [top, ...limitYs, bottom] : [bottom, ...limitYs, top];
    const bands = RISK_LEVELS.flatMap((level, index): Shape[] => {
        const bandYs = edges.slice(index, index + 2);
        const band: Shape = { path: traceRectangle(xRange, bandYs), fill: `${level}Tint` };
        const label: Shape = {
            text: t(`levels.${level}`),
            ...findLabelPosition(xRange, bandYs, points),
            color: level,
        };
        return Math.abs(bandYs[1] - bandYs[0]) >= MIN_LABELLED_BAND_HEIGHT ? [band, label] : [band];
    });
    const limits = limitYs.map((limitY) => `M${xRange[0]},${limitY}H${xRange[1]}`).join('');
    return [...bands, { path: limits, stroke: 'grid' }];
}

function drawNorm({ norm }: Trend, y: Scale, [left, right]: number[]): Shape[] {
    return norm
        ? [
              { path: `M${left},${y(norm.value)}H${right}`, stroke: 'muted', isDashed: true },
              { text: norm.label, x: right - 6, y: y(norm.value) - 9, anchor: 'end' },
          ]
        : [];
}

function getTickFormat(spanMs: number): string {
    if (spanMs < 2 * DAY_MS) {
        return 'HH:mm';
    }
    return spanMs < 300 * DAY_MS ? 'D MMM' : 'MMM YYYY';
}

/** A primary metric on a true time axis, over its risk bands, with falls marked on the axis. */
export function drawTrendChart(trend: Trend, width: number, height: number): TrendDrawing {
    const { xRange, yRange } = getPlotRanges(width, height);
    const entryTimesMs = trend.entries.map((entry) => Date.parse(entry.startedAt));
    const fallTimesMs = trend.fallDates
        .map((date) => dayjs(date).hour(12).valueOf())
        .filter((timeMs) => timeMs >= entryTimesMs[0] - FALL_LOOKBACK_MS);
    const timesMs = [...entryTimesMs, ...fallTimesMs];
    const [startMs, endMs] = [Math.min(...timesMs), Math.max(...timesMs)];
    const x = scaleTime([startMs, endMs], [xRange[0] + POINT_INSET, xRange[1] - POINT_INSET]);
    const y = createValueScale(trend, yRange);

    const points = trend.entries.map((entry, index): Point => [
        x(entryTimesMs[index]),
        y(entry.primaryValue),
    ]);
    const pointRadius = Math.max(Math.min(width / points.length / 3, 4.5), 1.5);
    const dots = points.map((point) => traceEllipse(point, pointRadius)).join('');
    const falls = fallTimesMs.map((timeMs) => `M${x(timeMs)},${yRange[0] - 11}l6,10h-12Z`).join('');

    const markerPoints = fallTimesMs.map((timeMs): Point => [x(timeMs), yRange[0] - 6]);

    const normPoints: Point[] = trend.norm ? [[xRange[1], y(trend.norm.value)]] : [];

    const isSingleVisit = endMs - startMs < MIN_TICKED_SPAN_MS;
    const tickFormat = isSingleVisit ? 'D MMM YYYY' : getTickFormat(endMs - startMs);
    const maxTickCount = Math.floor(width / 70);
    const ticks = isSingleVisit ? [new Date((startMs + endMs) / 2)] : x.ticks(maxTickCount);
    const tickStep = Math.ceil(ticks.length / maxTickCount);
    const xLabels = ticks
        .filter((_, index) => index % tickStep === 0)
        .map((tick) => drawXLabel(dayjs(tick).format(tickFormat), x(tick), width, height));

    const shapes: Shape[] = [
        ...drawBands(trend, y, xRange, [...points, ...markerPoints, ...normPoints]),
        ...drawYLabels(y),
        ...xLabels,
        ...drawNorm(trend, y, xRange),
        {
            path: traceLine(points),
            stroke: 'accentLine',
            strokeWidth: Math.min(pointRadius / 2, 2),
        },
        { path: dots, fill: 'accentLine', stroke: pointRadius > 2.5 ? 'card' : undefined },
        { path: falls, fill: 'text' },
    ];
    return { width, height, shapes, points };
}

/** Index of the point nearest to a tap, or -1 when none is within `maxDistance`. */
export function findNearestPoint(points: Point[], [tapX, tapY]: Point, maxDistance: number) {
    const distances = points.map(([x, y]) => Math.hypot(x - tapX, y - tapY));
    return distances.indexOf(Math.min(...distances, maxDistance));
}
