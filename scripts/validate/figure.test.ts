import { formatFigures, hasRegressed } from './figure';
import type { Figure } from './figure';

const ERROR_FIGURE: Figure = {
    name: 'Error',
    value: 1,
    unit: 'ms',
    decimals: 1,
    direction: 'lowerIsBetter',
    target: 10,
    regressionLimit: 15,
};

test.each([
    ['lowerIsBetter', 15, false],
    ['lowerIsBetter', 15.1, true],
    ['lowerIsBetter', NaN, true],
    ['higherIsBetter', 15, false],
    ['higherIsBetter', 14.9, true],
    ['higherIsBetter', NaN, true],
] as const)('%s with a limit of 15: %p has regressed: %p', (direction, value, expected) => {
    expect(hasRegressed({ ...ERROR_FIGURE, direction, value })).toBe(expected);
});

test('a figure between its target and its limit is printed as a miss', () => {
    const table = formatFigures('Suite', [{ ...ERROR_FIGURE, value: 12 }]);

    expect(table).toMatch(/Error +12\.0 ms +≤ 10\.0 ms +≤ 15\.0 ms +misses target/);
});
