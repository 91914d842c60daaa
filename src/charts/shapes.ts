import { line } from 'd3-shape';

import type { ColorName, Palette } from '@/theme/tokens';

export interface PathShape {
    path: string;
    stroke?: ColorName;
    strokeWidth?: number;
    fill?: ColorName;
    isDashed?: boolean;
}

export interface TextShape {
    text: string;
    x: number;
    y: number;
    anchor?: 'start' | 'middle' | 'end';
    color?: ColorName;
}

export type Shape = PathShape | TextShape;
export type Point = [x: number, y: number];

/** Chart geometry, independent of its renderer: screens and the report draw the same shapes. */
export interface Drawing {
    width: number;
    height: number;
    shapes: Shape[];
}

const LABEL_FONT_SIZE = 11;

const generateLine = line().digits(1);

export function traceLine(points: Point[]): string {
    return generateLine(points) ?? '';
}

export function traceRectangle([left, right]: number[], [top, bottom]: number[]): string {
    return `M${left},${top}H${right}V${bottom}H${left}Z`;
}

/** `angleRad` turns the x radius counter-clockwise as seen on the screen. */
export function traceEllipse([x, y]: Point, radiusX: number, radiusY = radiusX, angleRad = 0) {
    const offsetX = radiusX * Math.cos(angleRad);
    const offsetY = -radiusX * Math.sin(angleRad);
    const arc = `A${radiusX},${radiusY} ${(-angleRad * 180) / Math.PI} 0 1 `;
    const start = `${x + offsetX},${y + offsetY}`;
    return `M${start}${arc}${x - offsetX},${y - offsetY}${arc}${start}Z`;
}

export function getPathAttributes(shape: PathShape, palette: Palette) {
    return {
        d: shape.path,
        fill: shape.fill ? palette[shape.fill] : 'none',
        stroke: shape.stroke ? palette[shape.stroke] : 'none',
        strokeWidth: shape.strokeWidth ?? 1,
        strokeDasharray: shape.isDashed ? '4 4' : undefined,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
    } as const;
}

/** `y` of a text shape is its vertical centre. */
export function getTextAttributes(shape: TextShape, palette: Palette) {
    return {
        x: shape.x,
        y: shape.y + 0.35 * LABEL_FONT_SIZE,
        fill: palette[shape.color ?? 'muted'],
        fontSize: LABEL_FONT_SIZE,
        textAnchor: shape.anchor ?? 'middle',
    };
}
