import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Appearance } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import { getModule } from '@/analysis/modules';
import { saveThresholds } from '@/crud/risk-thresholds';
import { readEndpoint, writeEndpoint } from '@/export/cloud/endpoint';

import { generateStanding, generateTablePhone } from '../../dev/signals/standing';
import { advanceTime, launchApp, restartApp, runAction, services } from '../support/app';
import { expectNoText, expectRisk, expectText } from '../support/assertions';
import {
    answerDialog,
    choose,
    fillField,
    getControl,
    leaveAppAndReturn,
    press,
    recordFor,
    setFaults,
} from '../support/operator';
import { addResult, addSubject, createTimedWalk, ENDPOINT_URL } from '../support/records';

describe('Settings', () => {
    test.each([
        ['Sampling rate', '50 Hz'],
        ['Sound', 'Off'],
    ])('keeps the choice for %s across a restart', async (title, choice) => {
        await launchApp('/settings');
        await press(title);
        await choose(choice);

        await restartApp();
        await press('Settings', 'tab');

        expect(getControl(title)).toHaveTextContent(`${title}${choice}`);
    });

    test('applies the chosen theme to the app and to system dialogs', async () => {
        const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');
        const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
        await launchApp('/settings/theme');

        await choose('Dark');

        expect(setTheme).toHaveBeenLastCalledWith('dark');
        expect(setColorScheme).toHaveBeenLastCalledWith('dark');
    });

    test('gives the version and the disclaimer under About', async () => {
        await launchApp('/settings/about');

        expectText(new RegExp(`Plumbline ${services.system.appVersion}`));
        expectText('Not a diagnosis');
    });
});

describe('the thresholds editor', () => {
    async function saveLimits(lowRiskLimit, highRiskLimit) {
        await fillField('Low-risk limit', lowRiskLimit);
        await fillField('High-risk limit', highRiskLimit);
        await press('Save');
    }

    test.each([
        ['walking/default', '0.6', '0.6', 'Low-risk limit must be above the high-risk limit.'],
        ['tug/default', '16', '15', 'Low-risk limit must be below the high-risk limit.'],
        ['walking/default', '1', '0', 'High-risk limit must be a number from 0.1 to 2.5 m/s.'],
    ])('refuses for %s the limits %s and %s', async (path, lowLimit, highLimit, message) => {
        await launchApp(`/settings/thresholds/${path}`);

        await saveLimits(lowLimit, highLimit);

        expect(screen.getByRole('alert')).toHaveTextContent(message);
    });

    test('rates new results with the edited limits', async () => {
        const subjectId = addSubject();
        await launchApp('/settings/thresholds/walking/default');
        await saveLimits('1,2', '1,1');

        await runAction(() => router.navigate(`/subjects/${subjectId}/setup/walking`));
        await recordFor(5);
        await press('Save');

        expectRisk('High');
    });

    test('leaves stored results unchanged', async () => {
        const assessmentId = await addResult(addSubject(), createTimedWalk(1));
        await launchApp('/settings/thresholds/walking/default');
        await saveLimits('1.2', '1.1');

        await runAction(() => router.navigate(`/results/${assessmentId}`));

        expectRisk('Low');
        expectText(/low-risk range \(1\.00 m\/s or more\)/);
    });

    test('edits one stance only', async () => {
        await launchApp('/settings/thresholds');

        await press('Eyes closed, feet apart, foam');
        await saveLimits('1', '2');

        expect(getControl('Eyes closed, feet apart, foam')).toHaveTextContent(
            /under 1\.00.*Edited/,
        );
        expect(screen.getAllByText(/Edited$/)).toHaveLength(1);
    });

    test('resets after a confirmation', async () => {
        const limits = { lowRiskLimit: 1.2, highRiskLimit: 1.1 };
        saveThresholds(services.database, getModule('walking'), 'default', limits);
        await launchApp('/settings/thresholds');

        await press('Reset thresholds');
        expectText(/Edited$/);
        await answerDialog('Reset');

        expectNoText(/Edited$/);
    });
});

describe('the sensor check', () => {
    beforeEach(() => launchApp('/settings/sensor-check'));

    test.each([
        ['Fit for testing', () => ({ replaySamples: generateTablePhone({ durationS: 6 }) })],
        [
            'Too much movement or noise',
            () => ({ replaySamples: generateStanding({ durationS: 6, swayScale: 5 }) }),
        ],
        ['Not fit for testing', () => ({ isSensorStalled: true })],
    ])('can find "%s"', async (verdict, createFaults) => {
        await setFaults(createFaults());

        await press('Start check');
        await advanceTime(8);

        expectText(verdict);
        expect(services.displayLock.isHeld).toBe(false);
    });

    test('gives no verdict after an interruption', async () => {
        await press('Start check');

        await leaveAppAndReturn();

        expectText(/^The check was interrupted/);
    });

    test('releases the sensors when it is left', async () => {
        await press('Start check');

        await press('Back');

        expect(services.sensorSource.subscriptions.size).toBe(0);
    });
});

describe('the cloud endpoint', () => {
    test('is saved with its token in the keychain alone', async () => {
        await launchApp('/settings');

        await press('Cloud upload');
        await fillField('Server address', ENDPOINT_URL);
        await fillField('Access token', 'token-1');
        await press('Save');

        expectText('clinic.test');
        expect(await readEndpoint(services)).toEqual({ url: ENDPOINT_URL, token: 'token-1' });
        expect([...services.keyValueStore.values.values()].join()).not.toContain('token-1');
    });

    test('does not take its token along to another server', async () => {
        await writeEndpoint(services, { url: ENDPOINT_URL, token: 'token-1' });
        await launchApp('/settings/cloud');

        await fillField('Server address', 'https://other.test/upload');
        await press('Save');

        expect(await readEndpoint(services)).toMatchObject({ token: null });
    });

    test.each([
        ['plain http to a public host', 'http://clinic.test', /^Use https/],
        ['a malformed address', 'clinic test', /^Enter an address/],
        [
            'an address that is too long',
            ENDPOINT_URL.padEnd(501, 'a'),
            /^Server address can have at most 500/,
        ],
    ])('refuses %s', async (_, url, message) => {
        await launchApp('/settings/cloud');

        await fillField('Server address', url);
        await press('Save');

        expectText(message);
    });

    test('is tested with the typed token and no patient data', async () => {
        await launchApp('/settings/cloud');
        await fillField('Server address', ENDPOINT_URL);
        await fillField('Access token', 'token-1');

        await press('Test connection');

        expectText('The server accepted the test.');
        const [{ init }] = services.network.requests;
        expect(init.headers).toEqual({ Authorization: 'Bearer token-1' });
        expect([...init.body.keys()]).toEqual(['connectionTest']);
    });
});
