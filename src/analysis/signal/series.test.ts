import { findPeakIndices, interpolatePeak } from './series';

test('finds each interior maximum once, a plateau at its start', () => {
    expect(findPeakIndices([5, 1, 3, 0, 2, 2, 1, 4])).toEqual([2, 4]);
});

test('finds the vertex of a sampled parabola', () => {
    const values = [0, 1, 2, 3].map((position) => -((position - 1.3) ** 2));

    expect(interpolatePeak(values, 1)).toBeCloseTo(1.3, 12);
});

test('leaves a maximum at the edge where it is', () => {
    expect(interpolatePeak([3, 2, 1], 0)).toBe(0);
});
