import { screen } from '@testing-library/react-native';

import { advanceTime, restartApp, services } from '../support/app';
import { expectNoText, expectText } from '../support/assertions';
import {
    answerDialog,
    fillField,
    getDialog,
    leaveAppAndReturn,
    press,
    pressSystemBack,
    pressTwice,
    recordFor,
    setFaults,
    swipeSheetAway,
} from '../support/operator';
import {
    expectNothingStored,
    listAssessments,
    openNewSubject,
    readLatestCsv,
} from '../support/records';

function expectOneSavedWalk() {
    const assessments = listAssessments();
    expect(assessments).toMatchObject([{ primaryValue: 1.25, status: 'saved' }]);
    expect(services.documents.listPaths()).toEqual([assessments[0].filePath]);
}

describe('a finished recording', () => {
    beforeEach(async () => {
        await openNewSubject('setup/walking');
        await recordFor(4);
    });

    test('gets a name from the code, the module and the start time', () => {
        expect(screen.getByLabelText('File name')).toHaveDisplayValue(
            'S-001_walking_20270615-143003',
        );
    });

    test('is saved once on a double tap', async () => {
        await pressTwice('Save');

        expectOneSavedWalk();
    });

    test('refuses a file name of over 60 characters', async () => {
        await fillField('File name', 'a'.repeat(61));
        await press('Save');

        expectText('File name can have at most 60 characters.');
    });

    test('survives backgrounding', async () => {
        await leaveAppAndReturn();
        await press('Save');

        expectOneSavedWalk();
    });

    test('survives swiping the sheet away, with the typed name', async () => {
        await fillField('File name', 'visit-1');

        await swipeSheetAway();
        await press('Save recording');
        await press('Save');

        expect(listAssessments()).toMatchObject([{ fileName: 'visit-1' }]);
    });

    test('is discarded only after a confirmation', async () => {
        await press('Discard');
        await answerDialog('Cancel');
        expect(services.documents.listPaths()).toHaveLength(1);

        await press('Discard');
        await answerDialog('Discard');

        expectNothingStored();
        expectNoText('Unsaved recording');
    });

    test('can be kept for later when the operator leaves', async () => {
        await swipeSheetAway();

        await pressSystemBack();
        await answerDialog('Keep for later');
        await press('Unsaved recording');
        await press('Save');

        expectOneSavedWalk();
    });

    test('is offered after a restart, and saves all its samples', async () => {
        await restartApp();

        await press('Unsaved recording');
        await press('Save');

        expectOneSavedWalk();
        expect((await readLatestCsv()).match(/^\d/gm).length).toBeGreaterThanOrEqual(400);
    });

    test('can be discarded when its draft is unreadable', async () => {
        await services.documents.writeText(services.documents.listPaths()[0], 'damaged');
        await restartApp();

        await press('Unsaved recording');
        expectText('This recording cannot be opened');
        await press('Discard');
        await answerDialog('Discard');

        expectNothingStored();
    });
});

describe('on a full disk', () => {
    beforeEach(async () => {
        await setFaults({ isDiskFull: true });
        await openNewSubject('setup/walking');
        await recordFor(4);
    });

    test('a failed save leaves nothing behind, and a retry succeeds', async () => {
        await press('Save');
        expectText(/storage is full.*The recording is kept/);
        expectNothingStored();

        await setFaults({ isDiskFull: false });
        await advanceTime(60);
        await press('Save');

        expectOneSavedWalk();
    });

    test('leaving does not offer to keep the recording for later', async () => {
        await swipeSheetAway();

        await press('Close');

        expect(getDialog()?.actions.map(({ label }) => label)).toEqual(['Cancel', 'Discard']);
    });
});
