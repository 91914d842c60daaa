import { fireEvent, screen } from '@testing-library/react-native';

import { writeSetting } from '@/crud/settings';

import { advanceTime, getCommitCount, launchApp, runAction, services } from '../support/app';
import { expectRisk, expectText } from '../support/assertions';
import {
    answerDialog,
    fillField,
    getControl,
    getDialog,
    leaveAppAndReturn,
    press,
    pressSystemBack,
    pressTwice,
    recordFor,
    setAppState,
    setFaults,
    startTest,
} from '../support/operator';
import {
    addSubject,
    expectNothingStored,
    listAssessments,
    openNewSubject,
} from '../support/records';

function expectDevicesReleased() {
    expect(services.displayLock.isHeld).toBe(false);
    expect(services.sensorSource.subscriptions.size).toBe(0);
}

describe('starting a test', () => {
    test('takes three taps from the subjects list', async () => {
        addSubject();
        await launchApp();

        await press('S-001');
        await press(/^Walking test/);
        await press('Start');

        expectText(/^Get ready/);
    });

    test('leads to the system settings without motion access, and rechecks on return', async () => {
        await setFaults({ motionAccess: 'denied' });
        await openNewSubject('setup/walking');

        await press('Open system settings');
        await setFaults({ motionAccess: 'granted' });
        await leaveAppAndReturn();

        expect(services.system.openSettingsCount).toBe(1);
        expect(getControl('Start')).toBeEnabled();
    });

    test('tells a missing sensor from a denied permission', async () => {
        await setFaults({ motionAccess: 'unavailable' });

        await openNewSubject('setup/postural');

        expectText('No motion sensor');
    });

    test('refuses a distance out of range by name', async () => {
        await openNewSubject('setup/walking');

        await fillField('Distance (m)', '51');
        await press('Start');

        expectText('Distance must be a number from 1 to 50 m.');
        expectDevicesReleased();
    });

    test('counts down with tones, and does not vibrate within 500 ms of the start', async () => {
        await openNewSubject('setup/walking');

        await press('Start');
        await advanceTime(2.5);
        expect(services.feedback.vibrations).toEqual(['countdown', 'countdown', 'countdown']);
        expect(getControl('Stop')).toBeDisabled();
        await advanceTime(1);

        expect(services.feedback.vibrations).toHaveLength(3);
        expect(services.feedback.tones).toEqual(['countdown', 'countdown', 'countdown', 'start']);
    });

    test('starts once on a double tap', async () => {
        await openNewSubject('setup/walking');

        await pressTwice('Start');

        expect(services.sensorSource.subscriptions.size).toBe(1);
        expect(services.feedback.tones).toEqual(['countdown']);
    });

    test('can be left during the countdown without a question, and started again', async () => {
        await openNewSubject();
        await press(/^Walking test/);
        await press('Start');

        await pressSystemBack();
        expectDevicesReleased();
        await press(/^Walking test/);
        await press('Start');

        expectText(/^Get ready/);
    });

    test('plays no tone with sound off, and warns of that', async () => {
        writeSetting(services.keyValueStore, 'isSoundEnabled', false);
        await openNewSubject('setup/walking');
        expectText(/^Sound is off/);

        await recordFor(4);

        expect(services.feedback.tones).toEqual([]);
        expect(services.feedback.vibrations.at(-1)).toBe('end');
    });

    test('samples at 50 Hz when Settings says so', async () => {
        writeSetting(services.keyValueStore, 'sampleRateHz', 50);
        await openNewSubject('setup/walking');

        await recordFor(4);

        expectText(/ 20[01] samples$/);
    });
});

describe('a running test', () => {
    beforeEach(async () => {
        await openNewSubject('setup/walking');
        await startTest();
    });

    test('keeps the screen awake until Stop', async () => {
        await advanceTime(4);
        expect(services.displayLock.isHeld).toBe(true);

        await press('Stop');

        expectDevicesReleased();
    });

    test('does not render for a sample', async () => {
        const commitCount = getCommitCount();

        // Four samples arrive before the first tick of the clock, at 50 ms.
        await advanceTime(0.045);
        expect(getCommitCount()).toBe(commitCount);
        await advanceTime(0.005);

        expect(getCommitCount()).toBeGreaterThan(commitCount);
    });

    test('is timed to the touch of Stop, not to its release', async () => {
        await advanceTime(4);

        await runAction(() => fireEvent(getControl('Stop'), 'pressIn'));
        await advanceTime(0.2);
        await press('Stop');

        expectText(/1\.25 m\/s/);
    });

    test('keeps its duration when the wall clock changes', async () => {
        await advanceTime(2);

        jest.setSystemTime(Date.now() - 3_600_000);
        await advanceTime(3);
        await press('Stop');

        expectText(/1\.00 m\/s/);
    });

    test('ends once on a double tap of Stop', async () => {
        await advanceTime(4);

        await pressTwice('Stop');

        expect(services.feedback.tones.filter((tone) => tone === 'end')).toHaveLength(1);
        expect(services.documents.listPaths()).toHaveLength(1);
    });

    test('aborts when the sensor stalls for 1 s', async () => {
        await advanceTime(1);

        await setFaults({ isSensorStalled: true });
        await advanceTime(1.1);

        expectText('The sensor stopped');
        expect(services.feedback.tones.at(-1)).toBe('abort');
        expectDevicesReleased();
        expectNothingStored();
    });

    test('is discarded with a notice when the app goes to the background', async () => {
        await advanceTime(2);

        await leaveAppAndReturn();

        expectText('Test discarded');
        expectDevicesReleased();
        expectNothingStored();
    });

    test('starts afresh when it is tried again after an abort', async () => {
        await advanceTime(2);
        await leaveAppAndReturn();

        await press('Try again');
        await advanceTime(3 + 5);
        await press('Stop');

        expectText(/1\.00 m\/s · 50[01] samples$/);
    });

    test('continues while the app is only inactive', async () => {
        await setAppState('inactive');
        await advanceTime(5);
        await setAppState('active');
        await press('Stop');

        expectText(/1\.00 m\/s/);
    });

    test('ends itself as invalid at 120 s', async () => {
        await advanceTime(120);

        expectText(/^A walk can take at most 120 seconds/);
        expectNothingStored();
    });

    test('loses no time to the question about ending early', async () => {
        await advanceTime(2);

        await pressSystemBack();
        await advanceTime(3);
        await answerDialog('Keep recording');
        await press('Stop');

        expectText(/1\.00 m\/s · 50[01] samples$/);
    });

    test('stores nothing when it is ended early and discarded', async () => {
        await advanceTime(2);

        await press('Close');
        await answerDialog('Discard');

        expect(screen.getByRole('heading', { name: 'Subjects' })).toBeVisible();
        expectDevicesReleased();
        expectNothingStored();
    });

    test('is high risk with the time held when the subject could not complete it', async () => {
        await advanceTime(2);

        await press('Close');
        await advanceTime(4);
        await answerDialog('Subject could not complete');
        await press('Save');

        expectRisk('High');
        expect(listAssessments()).toMatchObject([
            { durationS: 2, riskScore: 100, primaryValue: null },
        ]);
    });

    test('asks about a velocity over 2.5 m/s, and discards a mistaken Stop', async () => {
        await advanceTime(1.5);
        await press('Stop');
        expect(getDialog()?.message).toMatch(/^3\.33\sm\/s is faster/);

        await answerDialog('Discard');

        expectNothingStored();
    });

    test('keeps a velocity over 2.5 m/s that the operator confirms', async () => {
        await advanceTime(1.5);
        await press('Stop');

        await answerDialog('Keep result');

        expectText(/3\.33 m\/s/);
    });
});
