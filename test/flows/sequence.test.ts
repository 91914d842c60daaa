import { screen } from '@testing-library/react-native';

import { generateStanding } from '../../dev/signals/standing';
import { advanceTime, launchApp, restartApp, services } from '../support/app';
import { expectNoText, expectText } from '../support/assertions';
import { answerDialog, getControl, getDialog, press } from '../support/operator';
import { addResult, addSubject, listAssessments, openNewSubject } from '../support/records';
import { slowDownComputation } from '../support/slow-computation';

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
