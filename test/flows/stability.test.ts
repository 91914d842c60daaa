import { screen } from '@testing-library/react-native';

import { SLICE_BUDGET_MS } from '@/analysis/computation';

import { generateStanding, generateTablePhone } from '../../dev/signals/standing';
import { generateWalk } from '../../dev/signals/walking';
import { advanceTime, launchApp, restartApp, services } from '../support/app';
import { expectNoText, expectRisk, expectText } from '../support/assertions';
import {
    answerDialog,
    choose,
    fillField,
    getControl,
    getDialog,
    press,
    startTest,
} from '../support/operator';
import { addResult, addSubject, listAssessments, openNewSubject } from '../support/records';

async function recordStance() {
    await fillField('Duration (s)', '10');
    await startTest();
    await advanceTime(10);
}

/** From the write of the draft until the returned function is called, each step takes 10 ms. */
function slowDownComputation() {
    const schedule = setTimeout;
    const spies = [];
    let timeMs = 0;
    services.documents.onChange = () => {
        services.documents.onChange = undefined;
        spies.push(
            jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += SLICE_BUDGET_MS)),
            jest
                .spyOn(globalThis, 'setTimeout')
                .mockImplementation((callback, delayMs) => schedule(callback, delayMs || 10)),
        );
    };
    return () => spies.forEach((spy) => spy.mockRestore());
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

describe('the balance sequence', () => {
    const samples = generateStanding({ durationS: 31 });
    const sequenceId = 'sequence-1';

    async function runTrial() {
        await press('Start trial');
        await advanceTime(3 + 30);
    }

    test('saves each of its four trials as it ends, and then offers the summary', async () => {
        await openNewSubject('sequence', samples);

        for (const savedCount of [1, 2, 3, 4]) {
            expectText(`Trial ${savedCount} of 4`);
            await runTrial();
            expect(listAssessments()).toHaveLength(savedCount);
        }
        await press('Show summary');

        expect(screen.getAllByText('1.0×')).toHaveLength(4);
        expect(listAssessments().map(({ params }) => `${params.eyes} ${params.surface}`)).toEqual([
            'closed foam',
            'open foam',
            'closed firm',
            'open firm',
        ]);
    });

    test('skips a trial, and can return to it', async () => {
        await openNewSubject('sequence');

        await press('Skip');
        expectText('Trial 2 of 4');
        await press('Repeat Eyes open, firm ground');

        expectText('Trial 1 of 4');
    });

    test('saves lost balance as high risk, and goes on after a rest', async () => {
        await openNewSubject('sequence', samples);
        await press('Start trial');
        await advanceTime(3 + 4);

        await press('End test early');
        await answerDialog('Lost balance');

        expectText('Trial 2 of 4');
        expectText(/Let the subject rest: 30 s/);
        expect(listAssessments()).toMatchObject([{ riskLevel: 'high', durationS: 4 }]);
    });

    test('asks nothing on Back while a trial is saving itself', async () => {
        await openNewSubject('sequence', samples);
        const restoreSpeed = slowDownComputation();
        await runTrial();
        expect(getControl('Cancel')).toBeEnabled();

        await press('Close');
        restoreSpeed();
        await advanceTime(1);

        expect(getDialog()).toBeNull();
        expectText('Trial 2 of 4');
    });

    test('says why a trial failed, and stays on it', async () => {
        await openNewSubject('sequence');

        await runTrial();

        expectText(/^Eyes open, firm ground: The phone lay flat or did not move/);
        expectText('Trial 1 of 4');
    });

    test('starts anew once a sequence with skipped trials has been closed', async () => {
        await openNewSubject('sequence', samples);
        await runTrial();
        for (let skipCount = 0; skipCount < 3; skipCount++) {
            await press('Skip');
        }
        await press('Show summary');

        await restartApp();
        await press('S-001');
        await press('Balance sequence');

        expectText('Trial 1 of 4');
    });

    test('keeps a valid trial in the summary when its repeat fails', async () => {
        const subjectId = addSubject();
        await addResult(subjectId, { moduleId: 'postural', samples, sequenceId }, 2);
        await addResult(subjectId, { moduleId: 'postural', sequenceId }, 1);

        await launchApp(`/subjects/${subjectId}/sequences/${sequenceId}`);

        expectText('1.0×');
    });

    test('repeats a recorded trial, and keeps both attempts', async () => {
        const subjectId = addSubject();
        await addResult(
            subjectId,
            { moduleId: 'postural', endReason: 'notCompleted', sequenceId },
            0,
        );
        services.faults.setState({ replaySamples: samples });
        await launchApp(`/subjects/${subjectId}/sequence`);

        await press('Repeat Eyes open, firm ground');
        await runTrial();

        expectText('Trial 2 of 4');
        expectNoText('Lost balance');
        expect(listAssessments()).toHaveLength(2);
    });

    test('continues where it stopped after the app is killed during a trial', async () => {
        await openNewSubject('sequence', samples);
        await runTrial();
        await press('Start trial');
        await advanceTime(3 + 2);

        await restartApp();
        await press('S-001');
        await press('Balance sequence');

        expectText('Trial 2 of 4');
        expect(listAssessments()).toHaveLength(1);
    });

    test('offers the Save sheet when a trial cannot save itself', async () => {
        await openNewSubject('sequence', samples);
        services.faults.setState({ isDiskFull: true });
        await runTrial();
        expectText(/storage is full/);

        services.faults.setState({ isDiskFull: false });
        await press('Save');

        expectText('Trial 2 of 4');
    });

    test('shows each sway area relative to eyes open on firm ground', async () => {
        const subjectId = addSubject();
        const reference = { moduleId: 'postural', samples, sequenceId };
        await addResult(subjectId, reference);
        await addResult(subjectId, {
            ...reference,
            params: { eyes: 'closed' },
            samples: generateStanding({ durationS: 31, swayScale: 2 }),
        });

        await launchApp(`/subjects/${subjectId}/sequences/${sequenceId}`);

        // Twice the sway along both axes is four times the area.
        expect(getControl(/^Eyes closed, firm ground · 4\.0×/)).toBeVisible();
        expect(getControl(/^Eyes open, firm ground · 1\.0×/)).toBeVisible();
        expect(screen.getAllByText('Not recorded')).toHaveLength(2);
    });
});
