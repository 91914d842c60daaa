import { ABC_ITEM_COUNT, abcModule } from './abc';
import { evaluateWithDefaults } from '../../../dev/signals/capture';

/** The items after `values` are skipped. */
function evaluateAnswers(values: number[]) {
    const answers = Array.from({ length: ABC_ITEM_COUNT }, (_, index) => values[index] ?? null);
    return evaluateWithDefaults(abcModule, { answers });
}

function repeatAnswer(value: number, count: number): number[] {
    return new Array(count).fill(value);
}

test('16 answers of 50 give a confidence of 50, a score of 50 and high risk', () => {
    expect(evaluateAnswers(repeatAnswer(50, 16))).toMatchObject({
        results: { confidencePercent: 50, answeredCount: 16 },
        riskScore: 50,
        riskLevel: 'high',
    });
});

test('the score is 100 minus the mean', () => {
    expect(evaluateAnswers(repeatAnswer(90, 16)).riskScore).toBe(10);
});

test('0 is an answer, and skipped items stay out of the mean', () => {
    const { results } = evaluateAnswers([...repeatAnswer(100, 9), ...repeatAnswer(0, 3)]);

    expect(results).toEqual({ confidencePercent: 75, answeredCount: 12 });
});

test('11 answers are incomplete and have no risk level', () => {
    expect(evaluateAnswers(repeatAnswer(100, 11))).toMatchObject({
        status: 'failed',
        failureReason: 'incomplete',
        riskLevel: null,
        riskScore: null,
    });
});

test.each([11, 16])('a result from %i answers is marked as adapted wording', (count) => {
    expect(evaluateAnswers(repeatAnswer(70, count)).qualityFlags).toEqual(['adaptedWording']);
});
