import { scaleLinear } from 'd3-scale';

import type { Sway } from '@/analysis/sway/sway';
import { t } from '@/locale';

import { traceEllipse, traceLine } from './shapes';
import type { Drawing, Point, Shape } from './shapes';

interface StabilogramOptions {
    /** Radius of the outer ring. Pass one value to draw several stabilograms on one scale. */
    radiusMps2?: number;
    /** Marks the newest point, for the live view. */
    hasCursor?: boolean;
}

const RING_RADII_MPS2 = [0.1, 0.2, 0.3, 0.4, 0.6, 0.8, 1, 1.5, 2, 3, 4, 6, 8, 10];
const MAX_POINT_COUNT = 1500;
const MAX_PLOT_DIAMETER = 260;

/** Below this width the labels are left out. */
const MIN_LABELLED_WIDTH = 200;

/** The smallest round radius that holds every point and ellipse. */
export function getStabilogramRadius(sways: Sway[]): number {
    let squaredExtent = 0;
    for (const { signal, ellipse } of sways) {
        const { anteroposterior, mediolateral } = signal;
        squaredExtent = Math.max(squaredExtent, ellipse.majorRadiusMps2 ** 2);
        for (let index = 0; index < anteroposterior.length; index++) {
            const forward = anteroposterior[index];
            const lateral = mediolateral[index];
            const squaredDistance = forward * forward + lateral * lateral;
            squaredExtent = squaredDistance > squaredExtent ? squaredDistance : squaredExtent;
        }
    }
    const extent = Math.sqrt(squaredExtent);
    return RING_RADII_MPS2.find((radius) => radius >= extent) ?? Math.ceil(extent);
}

function drawRings([x, y]: Point, radius: number): Shape[] {
    const axes = `M${x - radius},${y}H${x + radius}M${x},${y - radius}V${y + radius}`;

    return [
        {
            path: axes + traceEllipse([x, y], radius) + traceEllipse([x, y], radius / 2),
            stroke: 'grid',
        },
    ];
}

function drawLabels([x, y]: Point, radius: number, radiusMps2: number): Shape[] {
    const ringOffset = radius * Math.SQRT1_2 + 5;
    return [
        { text: String(radiusMps2), x: x + ringOffset, y: y - ringOffset, anchor: 'start' },
        { text: t('charts.forward'), x, y: y - radius - 11 },
        { text: t('charts.back'), x, y: y + radius + 11 },
        { text: t('charts.left'), x: x - radius - 5, y, anchor: 'end' },
        { text: t('charts.right'), x: x + radius + 5, y, anchor: 'start' },
    ];
}

/** The sway path seen from above, with equal axis scales and the 95% ellipse. */
export function drawStabilogram(
    sway: Sway | null,
    width: number,
    { radiusMps2 = getStabilogramRadius(sway ? [sway] : []), hasCursor }: StabilogramOptions = {},
): Drawing {
    const isLabelled = width >= MIN_LABELLED_WIDTH;
    const radius = Math.min(width - (isLabelled ? 72 : 8), MAX_PLOT_DIAMETER) / 2;
    const height = 2 * radius + (isLabelled ? 40 : 8);
    const center: Point = [width / 2, height / 2];
    const frame = [
        ...drawRings(center, radius),
        ...(isLabelled ? drawLabels(center, radius, radiusMps2) : []),
    ];
    if (!sway) {
        return { width, height, shapes: frame };
    }

    const toPixels = scaleLinear([0, radiusMps2], [0, radius]);
    const pixelsPerMps2 = toPixels(1);
    const { anteroposterior, mediolateral } = sway.signal;
    const indexStep = Math.ceil(anteroposterior.length / MAX_POINT_COUNT);
    const points: Point[] = [];
    for (let index = 0; index < anteroposterior.length; index += indexStep) {
        points.push([
            center[0] + pixelsPerMps2 * mediolateral[index],
            center[1] - pixelsPerMps2 * anteroposterior[index],
        ]);
    }

    const { majorRadiusMps2, minorRadiusMps2, angleRad } = sway.ellipse;
    const ellipse = traceEllipse(
        center,
        toPixels(majorRadiusMps2),
        toPixels(minorRadiusMps2),
        angleRad,
    );
    const shapes: Shape[] = [
        { path: ellipse, fill: 'accentTint', stroke: 'accentLine', isDashed: true },
        ...frame,
        { path: traceLine(points), stroke: 'accentLine', strokeWidth: isLabelled ? 1.3 : 1 },
    ];
    if (hasCursor) {
        shapes.push({ path: traceEllipse(points[points.length - 1], 5), fill: 'text' });
    }
    return { width, height, shapes };
}
