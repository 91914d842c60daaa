import { findLowerBound, mapColumns, SampleBuffer } from './samples';

function storeValue(value: number): number {
    const buffer = new SampleBuffer();
    buffer.append(mapColumns(() => value));
    return buffer.getSamples().accX[0];
}

test.each([
    [1.234567, 1.23457],
    [-0.000001, 0],
    [Infinity, NaN],
    [NaN, NaN],
])('SampleBuffer stores %p as %p', (value, expected) => {
    expect(storeValue(value)).toBe(expected);
});

test('SampleBuffer keeps every row as it grows', () => {
    const values = Array.from({ length: 2500 }, (_, index) => index);
    const buffer = new SampleBuffer();

    values.forEach((value) => buffer.append(mapColumns(() => value)));

    expect(Array.from(buffer.getSamples().gravZ)).toEqual(values);
});

test('a view of a SampleBuffer does not change with later rows', () => {
    const buffer = new SampleBuffer();
    buffer.append(mapColumns(() => 1));
    const view = buffer.getSamples();

    buffer.append(mapColumns(() => 2));

    expect(Array.from(view.t)).toEqual([1]);
});

test.each([
    [0, 0],
    [2, 1],
    [2.5, 3],
    [4, 4],
])('the lower bound of %p in [1, 2, 2, 3] is index %p', (target, expectedIndex) => {
    expect(findLowerBound([1, 2, 2, 3], target)).toBe(expectedIndex);
});
