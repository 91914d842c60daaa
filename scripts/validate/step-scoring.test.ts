import { scoreSteps } from './step-scoring';

const REFERENCE_S = [1, 2, 3, 4, 5];

test('ignores detections outside the reference interval', () => {
    const score = scoreSteps([0, ...REFERENCE_S, 6], REFERENCE_S);

    expect(score).toEqual({ f1: 1, cadenceErrorPercent: 0, strideTimeErrorMs: 0 });
});

test('counts a detection over 0.25 s from its contact as missed and as extra', () => {
    expect(scoreSteps([1, 2, 3.3, 4, 5], REFERENCE_S).f1).toBeCloseTo(8 / 10);
});

test('pairs a detection only once', () => {
    expect(scoreSteps([1.1], [1, 1.2]).f1).toBeCloseTo(2 / 3);
});

test('compares cadence as (count − 1) / span', () => {
    expect(scoreSteps([1, 2, 4, 5], REFERENCE_S).cadenceErrorPercent).toBeCloseTo(25);
});

test('averages the stride time error over strides with both ends paired', () => {
    expect(scoreSteps([1, 3.03, 4, 5.04], REFERENCE_S).strideTimeErrorMs).toBeCloseTo(20);
});
