import { MODULES } from '@/analysis/modules';

import { drawGaugeBands, drawGaugeMarker, getGaugeReading } from './gauge';
import { expectFiniteShapes, listPaths } from '../../test/support/drawings';

const WIDTH = 236;
const ABC_RESULT = {
    moduleId: 'abc',
    riskScore: 50,
    riskLevel: 'high',
    thresholds: { lowRiskLimit: 80, highRiskLimit: 67 },
};

function listNumbers({ path }) {
    return path.match(/-?[\d.]+(e-?\d+)?/g).map(Number);
}

test('puts the marker of an ABC score of 50 in the red band', () => {
    const reading = getGaugeReading(ABC_RESULT);

    const redBand = listPaths(drawGaugeBands(reading, WIDTH)).find(
        ({ stroke }) => stroke === 'highSolid',
    );
    const [markerRightX, , markerRadius] = listNumbers(listPaths(drawGaugeMarker(50, WIDTH))[0]);

    expect(reading.bandLimits).toEqual([20, 33]);
    expect(markerRightX - markerRadius).toBeGreaterThan(listNumbers(redBand)[0]);
    expect(markerRightX - markerRadius).toBeLessThan(listNumbers(redBand).at(-2));
});

test('divides the gauge of a sensor test into thirds', () => {
    const thresholds = { lowRiskLimit: 1, highRiskLimit: 0.6 };

    const { bandLimits } = getGaugeReading({ ...ABC_RESULT, moduleId: 'walking', thresholds });

    expect(bandLimits).toEqual([expect.closeTo(100 / 3, 1), expect.closeTo(200 / 3, 1)]);
});

test('has no reading for a result without a risk', () => {
    expect(getGaugeReading({ ...ABC_RESULT, riskScore: null, riskLevel: null })).toBeNull();
});

test.each(MODULES)(
    'draws three bands from left to right at the extreme limits of $id',
    ({ id, riskScale }) => {
        const { min, max } = riskScale.limitRange;
        const [lowRiskLimit, highRiskLimit] =
            riskScale.direction === 'higherIsBetter' ? [max, min] : [min, max];
        const reading = getGaugeReading({
            ...ABC_RESULT,
            moduleId: id,
            thresholds: { lowRiskLimit, highRiskLimit },
        });

        const drawing = drawGaugeBands(reading, WIDTH);

        expectFiniteShapes(drawing);
        const edgeXs = listPaths(drawing).flatMap((band) =>
            [listNumbers(band)[0], listNumbers(band).at(-2)].map(Math.round),
        );
        expect(edgeXs).toEqual([...edgeXs].sort((first, second) => first - second));
    },
);
