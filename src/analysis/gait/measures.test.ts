import { measureGait } from './measures';
import { runToCompletion } from '../computation';

/** Measures contacts over a signal with one cycle per 0.5 s step and one per stride. */
function measureContacts(contactTimestampsS: number[], strideAmplitude = 0) {
    const vertical = Float64Array.from({ length: 8000 }, (_, index) => {
        const strideAngle = (2 * Math.PI * index) / 100;
        return 9.81 + Math.sin(2 * strideAngle) + strideAmplitude * Math.sin(strideAngle);
    });
    const rhythm = { axes: [], loading: vertical };
    const gaitSignal = { startS: 0, vertical, anteroposterior: vertical, rhythm };
    return runToCompletion(measureGait({ gaitSignal, contactTimestampsS }));
}

const createContactsS = (length: number) => Array.from({ length }, (_, index) => index / 2);

test('leaves a pause out of the cadence and the stride time', () => {
    expect(measureContacts([0, 0.5, 1, 1.5, 9, 9.5, 10])).toMatchObject({
        stepCount: 7,
        cadenceStepsPerMin: 120,
        strideTimeS: 1,
    });
});

test.each([
    [0, 'noWalking'],
    [2, 'tooFewSteps'],
])('omits the cadence of %i contacts with the reason %s', (contactCount, reason) => {
    const results = measureContacts(createContactsS(contactCount));

    expect(results.cadenceStepsPerMin).toBeUndefined();
    expect(results.omissionReasons?.cadenceStepsPerMin).toBe(reason);
});

test('omits variability and regularity at 29 strides', () => {
    expect(measureContacts(createContactsS(60)).omissionReasons).toEqual({
        strideTimeVariabilityPercent: 'tooFewStrides',
        stepRegularity: 'tooFewStrides',
        strideRegularity: 'tooFewStrides',
    });
});

test('omits nothing at 30 strides', () => {
    expect(measureContacts(createContactsS(61)).omissionReasons).toEqual({});
});

test('gives the coefficient of variation of the stride times', () => {
    // Delaying every other stride by 20 ms makes 60 stride times of 1 ± 0.02 s.
    const contactsS = createContactsS(62).map((timeS, index) => timeS + (index & 2 ? 0.02 : 0));

    const { strideTimeVariabilityPercent } = measureContacts(contactsS);

    expect(strideTimeVariabilityPercent).toBeCloseTo(2 * Math.sqrt(60 / 59), 6);
});

test('lowers only the step regularity when the two steps differ', () => {
    // At a lag of one step the stride component is inverted: (1 − 0.5²) / (1 + 0.5²).
    expect(measureContacts(createContactsS(121), 0.5)).toMatchObject({
        stepRegularity: expect.closeTo(0.6, 2),
        strideRegularity: expect.closeTo(1, 2),
    });
});
