import fc from 'fast-check';

import { runToCompletion } from '@/analysis/computation';
import { prepareSignal } from '@/analysis/signal/prepare';

import { getPlotRanges } from './axes';
import { drawLineChart } from './line-chart';
import { createVerticalChart } from './signal-chart';
import { generateWalk } from '../../dev/signals/walking';
import {
    expectFiniteShapes,
    expectInside,
    listPaths,
    parsePoints,
} from '../../test/support/drawings';

const WIDTH = 300;

function drawValues(values, marks = {}) {
    const xDomain = [0, Math.max(values.length - 1, 1)];
    return drawLineChart(
        { series: [{ values, startX: 0, stepX: 1 }], xDomain, xUnit: 's', ...marks },
        WIDTH,
    );
}

function getLinePoints(drawing) {
    return parsePoints(listPaths(drawing).find(({ stroke }) => stroke === 'accentLine'));
}

test('never clips a series', () => {
    const values = fc.array(fc.double({ min: -200, max: 200, noNaN: true }), {
        minLength: 1,
        maxLength: 700,
        size: 'max',
    });
    const property = fc.property(values, (series) => {
        const drawing = drawValues(series);

        expectInside(getLinePoints(drawing), getPlotRanges(WIDTH, drawing.height));
    });

    fc.assert(property, { seed: 1, numRuns: 30 });
});

test.each([
    ['no value', []],
    ['one value', [3]],
    ['a constant', [9.81, 9.81, 9.81]],
])('draws %s, with a marker beyond the series, without NaN', (_, values) => {
    expectFiniteShapes(drawValues(values, { markerXs: [0, 99] }));
});

test('does not magnify noise beyond minYSpan', () => {
    const [[, firstY], [, secondY]] = getLinePoints(drawValues([0, 0.01], { minYSpan: 2 }));

    expect(firstY - secondY).toBeLessThan(1);
});

describe('the vertical acceleration', () => {
    const { signal } = runToCompletion(prepareSignal(generateWalk({ durationS: 8 }).samples));

    test('is drawn without gravity, inside its time window', () => {
        const chart = createVerticalChart(signal, [2, 5]);
        const drawing = drawLineChart(chart, WIDTH);

        expect(Math.max(...chart.series[0].values.map(Math.abs))).toBeLessThan(5);
        expectInside(getLinePoints(drawing), getPlotRanges(WIDTH, drawing.height));
    });

    test.each([
        ['no signal', null, [0, 6]],
        ['a window that holds one sample', signal, [8, 14]],
        ['a window after the signal', signal, [20, 26]],
    ])('is drawn for %s without NaN', (_, preparedSignal, windowS) => {
        expectFiniteShapes(drawLineChart(createVerticalChart(preparedSignal, windowS), WIDTH));
    });
});
