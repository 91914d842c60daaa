import { drawStabilogram, getStabilogramRadius } from './stabilogram';
import {
    expectFiniteShapes,
    expectInside,
    listPaths,
    parsePoints,
} from '../../test/support/drawings';

/** From the centre, forward and then to the right by `extentMps2`. */
function createSway(extentMps2, majorRadiusMps2 = extentMps2 / 2) {
    return {
        signal: { anteroposterior: [0, extentMps2, 0], mediolateral: [0, 0, extentMps2] },
        ellipse: { majorRadiusMps2, minorRadiusMps2: majorRadiusMps2 / 2, angleRad: 0 },
    };
}

function getSwayPoints(drawing) {
    return parsePoints(listPaths(drawing).at(-1));
}

test.each([140, 248, 358])(
    'draws forward up and right to the right on one scale at width %d',
    (width) => {
        const [[centerX, centerY], forward, right] = getSwayPoints(
            drawStabilogram(createSway(0.25), width),
        );

        expect(forward[0]).toBe(centerX);
        expect(right[1]).toBe(centerY);
        expect(right[0] - centerX).toBeGreaterThan(0);
        expect(centerY - forward[1]).toBeCloseTo(right[0] - centerX, 0);
    },
);

test.each([0, 0.001, 0.1, 0.75, 10, 37.2])('does not clip a sway of %s m/s²', (extentMps2) => {
    const drawing = drawStabilogram(createSway(extentMps2), 248);

    expectFiniteShapes(drawing);
    expectInside(getSwayPoints(drawing), {
        xRange: [0, drawing.width],
        yRange: [0, drawing.height],
    });
});

test('chooses one radius that holds every path and ellipse', () => {
    expect(getStabilogramRadius([createSway(0.25), createSway(0.1, 0.5)])).toBe(0.6);
});

test('draws the empty frame of the live view without NaN', () => {
    expectFiniteShapes(drawStabilogram(null, 248, { hasCursor: true }));
});
