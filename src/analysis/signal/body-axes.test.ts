import fc from 'fast-check';

import { computeBodyAxes } from './body-axes';
import type { Vector } from './body-axes';

const matchVector = (vector: Vector) => vector.map((value) => expect.closeTo(value, 9));

test.each<[string, Vector, Vector]>([
    ['upright', [0, 9.81, 0], [1, 0, 0]],
    ['upside-down', [0, -9.81, 0], [-1, 0, 0]],
    ['sideways', [9.81, 0, 0], [0, -1, 0]],
])('finds forward and right for an %s phone on the back', (_, gravity, right) => {
    expect(computeBodyAxes(gravity)).toMatchObject({
        anteroposteriorAxis: matchVector([0, 0, -1]),
        mediolateralAxis: matchVector(right),
    });
});

test('returns orthonormal axes for any direction of gravity', () => {
    const component = fc.integer({ min: -10, max: 10 });
    const gravity = fc.tuple(component, component, component).filter((v) => Math.hypot(...v) > 0);
    const property = fc.property(gravity, (vector) => {
        const axes: Vector[] = Object.values(computeBodyAxes(vector));

        axes.forEach((first, row) =>
            axes.forEach((second, column) => {
                const product = first.reduce((sum, value, axis) => sum + value * second[axis], 0);
                expect(product).toBeCloseTo(row === column ? 1 : 0, 9);
            }),
        );
    });
    fc.assert(property, { seed: 1, examples: [[[0, 0, 10]]] });
});
