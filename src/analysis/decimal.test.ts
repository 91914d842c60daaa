import { parseDecimal } from './decimal';

test.each([
    ['1.5', 1.5],
    [' 1,5 ', 1.5],
    [',5', 0.5],
    ['5.', 5],
    ['−2', -2],
    ['１．５', 1.5],
    ['2E-3', 0.002],
])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '1,5,0', '1.234,5', '1 5', '5 m', '0x10', 'Infinity'])(
    'refuses %j',
    (text) => {
        expect(parseDecimal(text)).toBeNaN();
    },
);
