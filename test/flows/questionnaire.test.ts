import { advanceTime, services } from '../support/app';
import { expectNoText, expectRisk, expectText } from '../support/assertions';
import {
    answerDialog,
    answerQuestions,
    getControl,
    getDialog,
    press,
    pressSystemBack,
    pressTwice,
    setFaults,
} from '../support/operator';
import {
    expectNothingStored,
    listAssessments,
    openNewSubject,
    openResult,
    readLatestCsv,
} from '../support/records';

describe('the ABC questionnaire', () => {
    beforeEach(() => openNewSubject('questionnaire'));

    test('holds Next until a value is set, with a haptic tick', async () => {
        expect(getControl('Next')).toBeDisabled();

        await press('Increase');

        expect(getControl('Next')).toBeEnabled();
        expect(services.feedback.vibrations).toEqual(['selection']);
    });

    test('shows an earlier answer again on Back', async () => {
        await answerQuestions([30]);
        expectNoText('30');

        await press('Back');

        expectText('30');
    });

    test('offers Clear in place of Skip once an item is answered', async () => {
        await press('Increase');
        expectNoText('Skip');

        await press('Clear');

        expect(getControl('Next')).toBeDisabled();
        expectText('Question 1 of 16');
    });

    test('counts 0% as an answer, and leaves skipped items out of the mean', async () => {
        await answerQuestions([0, ...Array(11).fill(60), ...Array(4).fill(null)]);

        expect(listAssessments()).toMatchObject([
            { primaryValue: 55, results: { answeredCount: 12 } },
        ]);
        expectText('Lowest · 0 %');
        expectText('Skipped');
        expect(await readLatestCsv()).toMatch(/^itemIndex,value\r?\n1,0\r?\n2,60/);
    });

    test('offers the skipped items when too few are answered', async () => {
        await answerQuestions([80, null, ...Array(10).fill(80), ...Array(4).fill(null)]);

        await answerDialog('Answer skipped questions');
        expectText('Question 2 of 16');
        await answerQuestions([20]);
        expectText('Question 13 of 16');
        await answerQuestions(Array(4).fill(null));

        expect(listAssessments()).toMatchObject([{ primaryValue: 75 }]);
    });

    test('keeps the answers when the save fails, and saves once on a double tap', async () => {
        await setFaults({ isDiskFull: true });
        await answerQuestions(Array(16).fill(70));
        await answerDialog('OK');

        await setFaults({ isDiskFull: false });
        await pressTwice('Finish');

        expect(listAssessments()).toMatchObject([{ primaryValue: 70 }]);
    });

    test('asks before it is left', async () => {
        await answerQuestions([50]);

        await pressSystemBack();
        await answerDialog('Keep answering');
        expectText('Question 2 of 16');
        await press('Close');
        await answerDialog('Discard');

        expectNoText(/^Question/);
        expectNothingStored();
    });
});

describe('the ABC setup', () => {
    test('opens one questionnaire on a double tap of Start', async () => {
        await openNewSubject('setup/abc');

        await pressTwice('Start');
        await advanceTime(1);

        expectText('Question 1 of 16');
        expect(getDialog()).toBeNull();
    });
});

describe('the ABC result', () => {
    test.each([
        ['66.9', [...Array(11).fill(70), ...Array(5).fill(60)], 'High'],
        ['67.1', [...Array(10).fill(70), ...Array(4).fill(60), null, null], 'Moderate'],
        ['80.0', Array(16).fill(80), 'Moderate'],
        ['80.6', [90, ...Array(15).fill(80)], 'Low'],
    ])('rates a mean of %s', async (mean, answers, level) => {
        await openResult({ moduleId: 'abc', answers, endReason: 'operator' });

        expectText(`${mean} %`);
        expectRisk(level);
    });
});
