import fc from 'fast-check';

import { applyLowPass } from './butterworth';

function generateSine(frequencyHz: number): Float64Array {
    return Float64Array.from({ length: 1000 }, (_, index) =>
        Math.sin((2 * Math.PI * frequencyHz * index) / 100),
    );
}

test("equals SciPy's sosfiltfilt, edges included", () => {
    const values = Float64Array.from({ length: 40 }, (_, i) => Math.sin(0.3 * i) + (i % 7) / 7);
    // sosfiltfilt(butter(4, 10, fs=100, output='sos'), values)
    const expected = [
        [0, -0.002113482772],
        [1, 0.478361012496],
        [10, 0.54588773525],
        [20, 0.153984229451],
        [38, -0.387736648269],
        [39, -0.179896282518],
    ];

    const filtered = applyLowPass(values, 10, 100);

    expected.forEach(([index, value]) => expect(filtered[index]).toBeCloseTo(value, 10));
});

test('scales a sinusoid by the squared Butterworth gain, without a phase shift', () => {
    const property = fc.property(fc.double({ min: 1, max: 30, noNaN: true }), (frequencyHz) => {
        const sine = generateSine(frequencyHz);
        const warpedRatio = Math.tan((Math.PI * frequencyHz) / 100) / Math.tan(Math.PI / 10);

        const filtered = applyLowPass(sine, 10, 100);

        expect(filtered[503]).toBeCloseTo(sine[503] / (1 + warpedRatio ** 8), 8);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
});

test.each([0, 1, 2, 15, 16])('leaves a constant signal of %i samples unchanged', (length) => {
    const filtered = applyLowPass(new Float64Array(length).fill(9.81), 3.5, 100);

    expect([...filtered]).toEqual(Array(length).fill(expect.closeTo(9.81, 9)));
});
