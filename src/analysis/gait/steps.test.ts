import { randomLcg, randomNormal } from 'd3-random';
import fc from 'fast-check';

import { detectSteps } from './steps';
import { rotateSamples } from '../../../dev/signals/rigid-body';
import { sampleMotion } from '../../../dev/signals/sampling';
import { generateStanding, generateTablePhone } from '../../../dev/signals/standing';
import { generateWalk } from '../../../dev/signals/walking';
import type { WalkOptions } from '../../../dev/signals/walking';
import { scoreSteps } from '../../../scripts/validate/step-scoring';
import { runToCompletion } from '../computation';
import { mapColumns } from '../samples';
import type { SampleTable } from '../samples';
import { applyLowPass } from '../signal/butterworth';
import { prepareSignal } from '../signal/prepare';

function detectContactsS(samples: SampleTable): number[] {
    const { signal } = runToCompletion(prepareSignal(samples));
    return runToCompletion(detectSteps(signal!)).contactTimestampsS;
}

/** Scores a walk with its times in units of `unitS`, which scales the tolerance of 0.25. */
function scoreWalk(options: WalkOptions, unitS = 1) {
    const { samples, contactTimestampsS } = generateWalk({ sampleRateHz: 50, ...options });
    const scaleTimes = (timesS: number[]) => timesS.map((timeS) => timeS / unitS);
    return scoreSteps(
        scaleTimes(detectContactsS(samples)),
        scaleTimes(contactTimestampsS.slice(1, -1)),
    );
}

/** 30 s of random motion under 3 Hz, about as strong as walking. */
function generateShake(seed: number): Float64Array {
    const getNormal = randomNormal.source(randomLcg(seed))(0, 10);
    return applyLowPass(Float64Array.from({ length: 3001 }, getNormal), 3, 100);
}

function sampleAcceleration(getAcceleration: (index: number) => number[]): SampleTable {
    return sampleMotion((timeS) => {
        const [accX, upward, accZ] = getAcceleration(Math.round(100 * timeS));
        return { accX, accY: 9.81 + upward, accZ };
    }, 30);
}

describe('walking', () => {
    const walk = generateWalk({ durationS: 12 });
    const contactsS = detectContactsS(walk.samples);

    test('finds every step within a quarter stride at any cadence and asymmetry', () => {
        const options = fc.record({
            strideTimeS: fc.integer({ min: 75, max: 280 }).map((value) => value / 100),
            asymmetry: fc.constantFrom(0, 0.1, 0.25),
            seed: fc.integer({ min: 1, max: 1000 }),
        });
        const property = fc.property(options, (walkOptions) => {
            const durationS = 8 * walkOptions.strideTimeS;
            const score = scoreWalk(
                { durationS, jitterRatio: 0.3, ...walkOptions },
                walkOptions.strideTimeS,
            );

            expect(score.f1).toBe(1);
        });
        fc.assert(property, { seed: 1, numRuns: 8 });
    });

    test('times the strides within 10 ms', () => {
        expect(scoreWalk({ durationS: 20, variability: 2 }).strideTimeErrorMs).toBeLessThan(10);
    });

    test('counts the same steps in any orientation of the phone', () => {
        const component = fc.integer({ min: 1, max: 5 });
        const axis = fc.tuple(component, component, component);
        const property = fc.property(axis, fc.integer({ min: 1, max: 6 }), (vector, angleRad) => {
            const rotatedContactsS = detectContactsS(rotateSamples(walk.samples, vector, angleRad));

            expect(scoreSteps(rotatedContactsS, contactsS.slice(1, -1)).f1).toBe(1);
        });
        fc.assert(property, { seed: 1, numRuns: 8 });
    });

    test("reports contacts on the recording's own time axis", () => {
        const shifted = { ...walk.samples, t: walk.samples.t.map((timeS) => timeS + 500) };

        expect(detectContactsS(shifted)).toEqual(
            contactsS.map((timeS) => expect.closeTo(timeS + 500, 2)),
        );
    });

    test('follows a change of pace', () => {
        const slowWalk = generateWalk({ durationS: 16, strideTimeS: 1.6 });
        const fastWalk = generateWalk({ durationS: 10, strideTimeS: 1 });
        const joinValues = (slow: Iterable<number>, fast: Iterable<number>, offsetS: number) => [
            ...slow,
            ...[...fast].map((value) => value + offsetS),
        ];
        const samples = mapColumns((column) =>
            Float64Array.from(
                joinValues(
                    slowWalk.samples[column],
                    fastWalk.samples[column],
                    column === 't' ? 16 : 0,
                ),
            ),
        );
        const expectedS = joinValues(slowWalk.contactTimestampsS, fastWalk.contactTimestampsS, 16);

        expect(scoreSteps(detectContactsS(samples), expectedS).f1).toBeGreaterThan(0.95);
    });

    test.each<[string, WalkOptions]>([
        [
            'a 3 s walk from a standing start',
            { durationS: 3.6, strideTimeS: 0.9, standingIntervalsS: [[0, 0.45]] },
        ],
        [
            'bouts with standing before, between and after',
            {
                durationS: 33,
                standingIntervalsS: [
                    [0, 5.5],
                    [11, 22],
                    [26.4, 40],
                ],
            },
        ],
    ])('finds exactly the steps of %s', (_, options) => {
        const { samples, contactTimestampsS } = generateWalk({ sampleRateHz: 50, ...options });

        expect(detectContactsS(samples)).toEqual(
            contactTimestampsS.map((timeS) => expect.closeTo(timeS, 0.7)),
        );
    });
});

describe('no walking', () => {
    test.each([
        ['a phone on a table', () => generateTablePhone({ durationS: 10 })],
        ['an unsteady stance', () => generateStanding({ durationS: 15, swayScale: 8 })],
        [
            'a constant signal',
            () => sampleMotion(() => ({ accX: 0, accY: 9.8, accZ: 0 }), 5, { noiseMps2: 0 }),
        ],
        ['two samples', () => generateWalk({ durationS: 0.01 }).samples],
    ])('finds no steps in %s', (_, generateSamples) => {
        expect(detectContactsS(generateSamples())).toEqual([]);
    });

    test.each([1, 2, 3])('finds no steps in irregular shaking (seed %i)', (seed) => {
        const axes = [0, 10, 20].map((offset) => generateShake(seed + offset));
        const samples = sampleAcceleration((index) => axes.map((values) => values[index]));

        expect(detectContactsS(samples)).toEqual([]);
    });

    test('finds no steps in shaking along one oblique line', () => {
        const samples = sampleAcceleration((index) =>
            [1, 3, 2].map((amplitude) => amplitude * Math.sin((2 * Math.PI * index) / 50)),
        );

        expect(detectContactsS(samples)).toEqual([]);
    });

    test('finds no steps in a 5 Hz vibration', () => {
        const samples = sampleAcceleration((index) =>
            [0, 1, 2].map((phaseRad) => 3 * Math.sin((2 * Math.PI * index) / 20 + phaseRad)),
        );

        expect(detectContactsS(samples)).toEqual([]);
    });
});
