import { analyzeCapture } from '../../../dev/signals/capture';
import { replayLiveMonitor } from '../../../dev/signals/live-replay';
import { addAccelerometerOffset, filterRows } from '../../../dev/signals/perturb';
import { rotateSamples } from '../../../dev/signals/rigid-body';
import { generateStanding, generateTablePhone } from '../../../dev/signals/standing';
import { generateChairStand, generateTug, IMPAIRED_SUBJECTS } from '../../../dev/signals/transfers';
import { chairStandModule } from '../modules/chair-stand';
import { tugModule } from '../modules/tug';
import type { SampleTable } from '../samples';

const TOLERANCE_S = 0.2;
const sampleRateHz = 50;

describe.each([
    ['tug', tugModule, generateTug],
    ['chairStand', chairStandModule, generateChairStand],
])('%s', (_, module, generateTrial) => {
    const trial = generateTrial({ sampleRateHz });
    const { samples, lastSeatContactS } = trial;

    const measureContactError = (measuredSamples: SampleTable) => {
        const { results } = analyzeCapture(module, { samples: measuredSamples });
        return Math.abs(results.lastSeatContactS - lastSeatContactS);
    };

    test('finds the seat-off, the rises and the last seat contact', () => {
        const { results } = analyzeCapture(module, { samples });

        const toBeNear = (timeS: number) => expect.closeTo(timeS, 0.7); // Within 0.1 s.
        expect(results).toMatchObject({
            timedBy: 'phone',
            firstSeatOffS: toBeNear(trial.firstSeatOffS),
            riseTimestampsS: trial.riseTimestampsS.map(toBeNear),
            lastSeatContactS: toBeNear(lastSeatContactS),
        });
    });

    test('times from the start tone', () => {
        const { results } = analyzeCapture(module, { samples, startS: 0.3 });

        expect(results.durationS).toBeCloseTo(results.lastSeatContactS - 0.3, 5);
    });

    test.each([
        ['is sideways', rotateSamples(samples, [0, 0, 1], Math.PI / 2)],
        ['is upside down', rotateSamples(samples, [0, 0, 1], Math.PI)],
        ['has an offset of 0.3 m/s²', addAccelerometerOffset(samples, [0.3, -0.3, 0.3])],
        ['starts in motion', filterRows(samples, (timeS) => timeS > trial.firstSeatOffS - 0.2)],
        ['stops 0.4 s after it', filterRows(samples, (timeS) => timeS < lastSeatContactS + 0.4)],
    ])('finds the seat contact when the phone %s', (_, perturbedSamples) => {
        expect(measureContactError(perturbedSamples)).toBeLessThan(TOLERANCE_S);
    });

    test('fails when the recording ends before the subject sits', () => {
        const cropped = filterRows(samples, (timeS) => timeS < lastSeatContactS - 0.5);

        expect(analyzeCapture(module, { samples: cropped })).toMatchObject({
            status: 'failed',
            failureReason: 'endNotDetected',
        });
    });

    test('a gap of 0.4 s during the test leaves the timing to the operator', () => {
        const gapped = filterRows(samples, (timeS) => timeS < 5 || timeS > 5.4);

        const { updates } = replayLiveMonitor(module, gapped);

        expect(updates.at(-1)).toMatchObject({
            isComplete: false,
            values: { isTimedByPhone: false },
        });
        expect(analyzeCapture(module, { samples: gapped }).failureReason).toBe('tooManyGaps');
    });

    test('a stop by hand gives the time by hand, and keeps the detected rises', () => {
        const { results } = analyzeCapture(module, { samples, endS: 13, endReason: 'operator' });

        expect(results).toMatchObject({ durationS: 13, timedBy: 'operator' });
        expect(results.riseTimestampsS).toHaveLength(trial.riseTimestampsS.length);
    });

    test('a stop by hand keeps its time without usable samples', () => {
        const { results } = analyzeCapture(module, { endS: 13, endReason: 'operator' });

        expect(results).toEqual({ durationS: 13, timedBy: 'operator' });
    });

    test('a stop by hand before 2 s is invalid', () => {
        expect(analyzeCapture(module, { endS: 1.9, endReason: 'operator' })).toEqual({
            status: 'invalid',
            failureReason: 'durationTooShort',
        });
    });

    test.each([
        ['lies on a table', generateTablePhone({ durationS: 8, sampleRateHz })],
        ['only sways', generateStanding({ durationS: 8, swayScale: 10, sampleRateHz })],
    ])('the live monitor never ends when the phone %s', (_, stillSamples) => {
        expect(replayLiveMonitor(module, stillSamples).completedSamples).toBeNull();
    });

    test.each(Object.entries({ healthy: {}, ...IMPAIRED_SUBJECTS }))(
        'the live monitor ends after the subject sits, with a valid result: %s',
        (_, options) => {
            const subject = generateTrial({ ...options, sampleRateHz: 30 });

            const { updates, completedSamples } = replayLiveMonitor(module, subject.samples);

            const { status, results } = analyzeCapture(module, { samples: completedSamples });
            expect(updates.at(-1).timeS).toBeGreaterThan(subject.lastSeatContactS);
            expect(status).toBe('valid');
            expect(results.riseTimestampsS).toHaveLength(subject.riseTimestampsS.length);
            expect(Math.abs(results.durationS - subject.lastSeatContactS)).toBeLessThan(
                TOLERANCE_S,
            );
        },
    );
});
