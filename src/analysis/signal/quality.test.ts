import { assessSampling } from './quality';

/** Timestamps at a constant rate from 0 to 10 s, without those strictly inside `gapS`. */
function createTimestampsS(rateHz: number, gapS: [number, number] = [0, 0]): Float64Array {
    return Float64Array.from({ length: 10 * rateHz + 1 }, (_, index) => index / rateHz).filter(
        (timeS) => timeS <= gapS[0] || timeS >= gapS[1],
    );
}

test.each([
    [24, 'sampleRateTooLow'],
    [25, null],
])('a rate of %i Hz gives the failure reason %s', (rateHz, failureReason) => {
    expect(assessSampling(createTimestampsS(rateHz))).toMatchObject({ failureReason });
});

test.each([
    [79, ['lowSampleRate']],
    [80, []],
])('a rate of %i Hz for a setting of 100 Hz gives the flags %j', (rateHz, qualityFlags) => {
    expect(assessSampling(createTimestampsS(rateHz), 100)).toMatchObject({ qualityFlags });
});

test.each([
    [0.1, { qualityFlags: [], failureReason: null }],
    [0.11, { qualityFlags: ['gaps'], failureReason: null }],
    [1, { qualityFlags: ['gaps'], failureReason: null }],
    [1.01, { qualityFlags: ['gaps'], failureReason: 'tooManyGaps' }],
])('an interval of %d s in 10 s gives %j', (intervalS, expected) => {
    expect(assessSampling(createTimestampsS(100, [0, intervalS]))).toMatchObject(expected);
});

test('fails an empty recording', () => {
    expect(assessSampling(new Float64Array()).failureReason).toBe('sampleRateTooLow');
});
