import type { Drawing, PathShape, Point } from '@/charts/shapes';

export function listPaths({ shapes }: Drawing): PathShape[] {
    return shapes.filter((shape) => 'path' in shape);
}

/** The vertices of a path that `traceLine` made. */
export function parsePoints({ path }: PathShape): Point[] {
    return path
        .split(/[MLZ]/)
        .filter(Boolean)
        .map((pair) => {
            const [x, y] = pair.split(',').map(Number);
            return [x, y];
        });
}

export function expectFiniteShapes({ shapes }: Drawing): void {
    expect(shapes.flatMap(Object.values).join(' ')).not.toMatch(/NaN|Infinity/);
}

export function expectInside(
    points: Point[],
    { xRange, yRange }: Record<'xRange' | 'yRange', number[]>,
): void {
    const isWithin = (value: number, range: number[]) =>
        value >= Math.min(...range) && value <= Math.max(...range);
    expect(points.filter(([x, y]) => !isWithin(x, xRange) || !isWithin(y, yRange))).toEqual([]);
}
