import { getPlotRanges } from './axes';
import { drawTrendChart, findNearestPoint } from './trend-chart';
import { expectFiniteShapes, expectInside } from '../../test/support/drawings';

const [WIDTH, HEIGHT] = [248, 230];

/** Walking results, given as [day, velocity] pairs. */
function drawWalks(results, overrides = {}) {
    const entries = results.map(([day, primaryValue]) => ({
        moduleId: 'walking',
        startedAt: new Date(Date.UTC(2027, 0, 1 + day)).toISOString(),
        primaryValue,
    }));
    const thresholds = { lowRiskLimit: 1, highRiskLimit: 0.6 };
    return drawTrendChart(
        { entries, thresholds, fallDates: [], norm: null, ...overrides },
        WIDTH,
        HEIGHT,
    );
}

test('places results on a true time axis', () => {
    const [[firstX], [secondX], [thirdX]] = drawWalks([
        [0, 1],
        [10, 1],
        [100, 1],
    ]).points;

    expect((secondX - firstX) / (thirdX - firstX)).toBeCloseTo(0.1);
});

test.each([
    ['one result', [[0, 0.8]], {}],
    [
        'two results at the same time',
        [
            [0, 0.8],
            [0, 0.8],
        ],
        {},
    ],
    [
        'values far outside the bands',
        [
            [0, 0.01],
            [1, 50],
        ],
        {},
    ],
    [
        'falls before and after, and a norm',
        [[0, 0.8]],
        { fallDates: ['2026-06-01', '2027-09-01'], norm: { value: 1.43, label: 'Typical' } },
    ],
    [
        '500 results',
        Array.from({ length: 500 }, (_, index) => [3 * index, 1 + Math.sin(index) / 2]),
        {},
    ],
])('draws %s inside the plot, without NaN', (_, results, overrides) => {
    const drawing = drawWalks(results, overrides);

    expectFiniteShapes(drawing);
    expectInside(drawing.points, getPlotRanges(WIDTH, HEIGHT));
});

test.each([
    [[12, 10], 0],
    [[26, 10], 1],
    [[30, 50], -1],
])('finds for a tap at %j the point with index %d', (tap, index) => {
    expect(
        findNearestPoint(
            [
                [10, 10],
                [30, 10],
            ],
            tap,
            32,
        ),
    ).toBe(index);
});
