import { screen } from '@testing-library/react-native';

import { generateStanding, generateTablePhone } from '../../dev/signals/standing';
import { generateWalk } from '../../dev/signals/walking';
import { advanceTime, restartApp, services } from '../support/app';
import { expectRisk, expectText } from '../support/assertions';
import { answerDialog, choose, fillField, getControl, press, startTest } from '../support/operator';
import { listAssessments, openNewSubject } from '../support/records';
import { slowDownComputation } from '../support/slow-computation';

async function recordStance() {
    await fillField('Duration (s)', '10');
    await startTest();
    await advanceTime(10);
}

describe('postural stability', () => {
    test('ends itself with a tone, and saves the values of its last live view', async () => {
        await openNewSubject('setup/postural', generateStanding({ durationS: 11 }));

        await recordStance();
        expect(services.feedback.tones.at(-1)).toBe('end');
        const [, liveVelocity] = screen.getAllByText(/^\d+\.\d+$/, { includeHiddenElements: true });
        const { children: liveText } = liveVelocity.props;
        await press('Save');

        expectText(`${liveText} m/s³`);
    });

    test('remembers the last choices after a restart', async () => {
        await openNewSubject('setup/postural');
        await choose('Closed');
        await choose('Foam');
        await press('Increase');
        await press('Start');

        await restartApp();
        await press('S-001');
        await press(/^Postural test/);

        expect(getControl('Closed', 'radio')).toBeChecked();
        expect(getControl('Foam', 'radio')).toBeChecked();
        expect(screen.getByLabelText('Duration (s)')).toHaveDisplayValue('40');
    });

    test('fails for a phone on a table, and never reads as low risk', async () => {
        await openNewSubject('setup/postural', generateTablePhone({ durationS: 11 }));

        await recordStance();
        await press('Save');

        expectText('Phone not worn');
        expect(listAssessments()).toMatchObject([{ status: 'failed', riskLevel: null }]);
    });

    test('rates a stance against its own thresholds', async () => {
        await openNewSubject('setup/postural', generateStanding({ durationS: 11, swayScale: 2 }));
        await choose('Closed');
        await choose('Foam');

        await recordStance();
        await press('Save');

        expectText(/low-risk range \(under 1\.20 m\/s³\)/);
        expect(listAssessments()[0].primaryValue).toBeGreaterThan(0.4);
    });

    test('keeps a test that reached its end while the question about ending early was open', async () => {
        await openNewSubject('setup/postural', generateStanding({ durationS: 11 }));
        await fillField('Duration (s)', '10');
        await startTest();
        await advanceTime(9);

        await press('End test early');
        await advanceTime(5);
        await answerDialog('Keep recording');
        await press('Save');

        expect(listAssessments()).toMatchObject([{ durationS: 10, endReason: 'automatic' }]);
    });
});

describe('dynamic stability', () => {
    const { samples } = generateWalk({ durationS: 61 });

    test('counts steps live, ends itself and gives an exponent', async () => {
        await openNewSubject('setup/dynamic', samples);
        await fillField('Duration (s)', '60');

        await startTest();
        await advanceTime(40);
        expectText(/^3\d strides, enough$/);
        await advanceTime(20);
        await press('Save');

        expectRisk('Low');
        expect(screen.getByLabelText(/^Mean divergence curve/)).toBeVisible();
        // A stride of 1.1 s is 109 steps a minute.
        expect(listAssessments()[0].results.cadenceStepsPerMin).toBeCloseTo(109.1, 0);
    });

    test('keeps the recording when its computation is cancelled, and resumes', async () => {
        await openNewSubject('setup/dynamic', samples);
        await startTest();
        await advanceTime(36);
        const restoreSpeed = slowDownComputation();
        await press('Stop');

        await press('Cancel');
        restoreSpeed();
        await advanceTime(1);
        expectText('This recording has not been saved yet.');
        expect(services.documents.listPaths()).toHaveLength(1);
        await press('Compute result');

        expectText(/^Dynamic · 0\.\d\d \/stride/);
    });
});
