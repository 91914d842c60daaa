import { fireEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { removeGyroscope } from '../../dev/signals/perturb';
import { generateChairStand, generateTug } from '../../dev/signals/transfers';
import { advanceTime, restartApp, runAction, services } from '../support/app';
import { expectNoText, expectRisk, expectText } from '../support/assertions';
import { answerDialog, getControl, getDialog, press, startTest } from '../support/operator';
import { expectNothingStored, listAssessments, openNewSubject } from '../support/records';

const tug = generateTug();

function slideStop(translationX = 200) {
    return runAction(() =>
        fireGestureHandler(getByGestureTestId('stop-slider'), [
            { state: State.ACTIVE, translationX: 0 },
            { state: State.END, translationX },
        ]),
    );
}

describe('Timed Up and Go', () => {
    test('ends itself, is timed to the seat contact and shows its phases', async () => {
        await openNewSubject('setup/tug', tug.samples);

        await startTest();
        await advanceTime(16);
        await press('Save');

        expectText('Phone, at seat contact');
        expectText('5. Turn and sit');
        expect(Math.abs(listAssessments()[0].primaryValue - tug.lastSeatContactS)).toBeLessThan(
            0.4,
        );
    });

    test('is timed by hand without a gyroscope', async () => {
        await openNewSubject('setup/tug', removeGyroscope(tug.samples));

        await startTest();
        await advanceTime(16);
        expectText(/^The phone cannot detect the end/);
        await slideStop();
        await answerDialog('Completed');
        await press('Save');

        expectText('Operator, by hand');
        expect(listAssessments()).toMatchObject([
            { primaryValue: 16, riskLevel: 'high', qualityFlags: [] },
        ]);
    });
});

describe('five chair stands', () => {
    test('plays a tone for each rise, and ends at the fifth seat contact', async () => {
        const { samples, lastSeatContactS } = generateChairStand();
        await openNewSubject('setup/chairStand', samples);

        await startTest();
        await advanceTime(17);
        await press('Save');

        expect(services.feedback.tones.slice(4)).toEqual([...Array(5).fill('repetition'), 'end']);
        expectText('Repetition 5');
        expect(Math.abs(listAssessments()[0].primaryValue - lastSeatContactS)).toBeLessThan(0.4);
    });
});

describe.each(['tug', 'chairStand'])('a %s test on a still phone', (moduleId) => {
    test('does not end itself', async () => {
        await openNewSubject(`setup/${moduleId}`);

        await startTest();
        await advanceTime(25);

        expect(getControl('Stop')).toBeEnabled();
        expect(services.feedback.tones.at(-1)).toBe('start');
    });
});

describe('stopping a transfer test by hand', () => {
    beforeEach(async () => {
        await openNewSubject('setup/chairStand');
        await startTest();
        await advanceTime(4);
    });

    test('takes more than the press or the short slide of a chair back', async () => {
        await press('Stop');
        await slideStop(40);

        expect(getDialog()).toBeNull();
        expect(services.sensorSource.subscriptions.size).toBe(1);
    });

    test('works through a screen reader', async () => {
        await runAction(() => fireEvent(getControl('Stop'), 'accessibilityAction'));

        expect(getDialog()?.title).toBe('Did the subject complete the test?');
    });

    test('keeps the time of the stop, however long the answer takes', async () => {
        await slideStop();
        await advanceTime(10);

        await answerDialog('Completed');

        expectText(/^Chair stand · 4\.0+ s/);
    });

    test('is high risk without a time when the subject could not complete', async () => {
        await slideStop();

        await answerDialog('Subject could not complete');
        await press('Save');

        expectRisk('High');
        expectNoText('Time for five stands');
    });

    test('can still be saved when discarding it fails', async () => {
        await slideStop();
        await answerDialog('Completed');
        jest.spyOn(services.documents, 'remove').mockRejectedValueOnce(new Error('I/O error.'));

        await press('Discard');
        await answerDialog('Discard');
        await answerDialog('OK');

        expect(getControl('Save')).toBeEnabled();
    });

    test('stores nothing when it is discarded', async () => {
        await slideStop();
        await answerDialog('Completed');

        await press('Discard');
        await answerDialog('Discard');

        expectNothingStored();
    });

    test('flags a completed test whose movements the phone did not see', async () => {
        await slideStop();

        await answerDialog('Completed');
        expectText(/^The phone did not detect every part/);
        await press('Save');

        expect(listAssessments()).toMatchObject([{ qualityFlags: ['movementsMissing'] }]);
    });

    test('keeps "could not complete" in the draft when the app is killed', async () => {
        await slideStop();
        await answerDialog('Subject could not complete');

        await restartApp();
        await press(/^Unsaved recording/);
        await press('Save');

        expect(listAssessments()).toMatchObject([{ endReason: 'notCompleted', riskLevel: 'high' }]);
    });
});

describe('a transfer test stopped faster than anyone completes it', () => {
    test('asks whether Stop was a mistake', async () => {
        await openNewSubject('setup/tug');
        await startTest();
        await advanceTime(2.5);

        await slideStop();
        await answerDialog('Completed');

        expect(getDialog()?.title).toBe('Was Stop pressed by mistake?');
    });
});
