import { FRAME_RATE_HZ } from './frames';
import { findTurns } from './turns';

/** Turns from consecutive segments of constant rate. */
function findSegmentTurns(segments: [rateDegps: number, durationS: number][]) {
    const ratesRadps = [[0, 2], ...segments, [0, 2]].flatMap(([rateDegps, durationS]) =>
        new Array(durationS * FRAME_RATE_HZ).fill((rateDegps * Math.PI) / 180),
    );
    return findTurns(Float64Array.from(ratesRadps), 0, 0);
}

test.each([
    ['the same direction', 90],
    ['opposite directions', -90],
])('finds two half turns in %s', (_, secondRateDegps) => {
    const turns = findSegmentTurns([
        [90, 2],
        [0, 3],
        [secondRateDegps, 2],
    ]);

    expect(turns.map(({ startS, endS }) => [startS, endS!].map(Math.round))).toEqual([
        [2, 4],
        [7, 9],
    ]);
});

test('a pause halfway does not split a turn', () => {
    const turns = findSegmentTurns([
        [-45, 2],
        [0, 4],
        [-45, 2],
    ]);

    expect(turns.map(({ startS, endS }) => [startS, endS!].map(Math.round))).toEqual([[2, 10]]);
});

test('looking 80° to one side and back is not a turn', () => {
    const turns = findSegmentTurns([
        [80, 1],
        [-80, 1],
    ]);

    expect(turns).toEqual([]);
});
