import { walkingModule } from './walking';
import type { WalkingParams } from './walking';
import { analyzeCapture, createCapture } from '../../../dev/signals/capture';
import { generateTablePhone } from '../../../dev/signals/standing';
import { generateWalk } from '../../../dev/signals/walking';
import { runToCompletion } from '../computation';
import { evaluateCapture } from '../evaluate';
import { DEFAULT_VARIANT } from '../module';
import type { Capture } from '../module';

/** Contacts at 0.25 s, 0.75 s and so on. */
const { samples } = generateWalk({ durationS: 8, strideTimeS: 1 });

function analyzeWalk(
    capture: Partial<Capture<WalkingParams>>,
    params: Partial<WalkingParams> = {},
) {
    return analyzeCapture(walkingModule, {
        params: walkingModule.paramsSchema.parse(params),
        endS: 5,
        endReason: 'operator',
        ...capture,
    });
}

describe('timing', () => {
    test.each([
        [0.999, { status: 'invalid', failureReason: 'durationTooShort' }],
        [NaN, { status: 'invalid', failureReason: 'durationTooShort' }],
        [1, { status: 'valid', results: { velocityMps: 5 } }],
        [120, { status: 'valid', results: { velocityMps: 5 / 120 } }],
        [120.001, { status: 'invalid', failureReason: 'durationTooLong' }],
    ])('a walk of %d s gives %j', (endS, expected) => {
        expect(analyzeWalk({ endS })).toMatchObject(expected);
    });

    test('rejects a walk that the time limit ended', () => {
        const outcome = analyzeWalk({ endS: 120, endReason: 'automatic' });

        expect(outcome).toEqual({ status: 'invalid', failureReason: 'durationTooLong' });
    });

    test.each([
        [0.996, 'low'],
        [0.994, 'moderate'],
        [0.596, 'moderate'],
        [0.594, 'high'],
    ])('%d m/s, as displayed, is %s risk', (velocityMps, riskLevel) => {
        const capture = createCapture(walkingModule, { endS: 5 / velocityMps });
        const thresholds = walkingModule.defaultThresholds[DEFAULT_VARIANT];

        const evaluation = runToCompletion(evaluateCapture(walkingModule, capture, thresholds));

        expect(evaluation.riskLevel).toBe(riskLevel);
    });
});

describe('gait measures', () => {
    test('measures the steps between startS and endS only', () => {
        expect(analyzeWalk({ samples, startS: 2, endS: 6 }).results).toMatchObject({
            stepCount: 8,
            stepLengthM: 5 / 8,
            cadenceStepsPerMin: expect.closeTo(120, -0.6),
            strideTimeS: expect.closeTo(1, 1),
        });
    });

    test('omits a step length that no person has', () => {
        const { results } = analyzeWalk({ samples }, { distanceM: 20 });

        expect(results?.stepLengthM).toBeUndefined();
        expect(results?.omissionReasons?.stepLengthM).toBe('tooFewSteps');
    });

    test('finds no walking for a phone on a table', () => {
        const { results } = analyzeWalk({ samples: generateTablePhone({ durationS: 5 }) });

        expect(results).toMatchObject({
            stepCount: 0,
            omissionReasons: { stepLengthM: 'noWalking' },
        });
    });

    test("does not count the operator's steps", () => {
        const { results } = analyzeWalk({ samples }, { phonePosition: 'operator' });

        expect(results?.stepCount).toBeUndefined();
        expect(results?.omissionReasons?.stepCount).toBe('operatorHeldPhone');
    });

    test.each([
        ['an empty', {}],
        ['a 5 Hz', { samples: generateWalk({ durationS: 5, sampleRateHz: 5 }).samples }],
    ])('keeps the timed velocity of %s recording and flags it', (_, capture) => {
        expect(analyzeWalk(capture)).toMatchObject({
            status: 'valid',
            results: { velocityMps: 1, omissionReasons: { stepCount: 'unusableSignal' } },
            qualityFlags: expect.arrayContaining(['lowSampleRate']),
        });
    });
});
