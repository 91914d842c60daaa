import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createAbcTest, createWalkTest } from '../../dev/demo/generated-tests';
import { generateStanding } from '../../dev/signals/standing';
import { launchApp, runAction, services } from '../support/app';
import { expectNoText, expectRisk, expectText } from '../support/assertions';
import {
    answerDialog,
    choose,
    fillField,
    getControl,
    press,
    swipeSheetAway,
} from '../support/operator';
import {
    addResult,
    addSubject,
    createTimedWalk,
    expectNothingStored,
    listAssessments,
    openNewSubject,
    openResult,
} from '../support/records';

describe('a Result', () => {
    test.each([
        [0.594, 'High'],
        [0.596, 'Moderate'],
        [0.994, 'Moderate'],
        [0.996, 'Low'],
    ])('rates a walk at %s m/s as it is displayed', async (velocityMps, level) => {
        await openResult(createTimedWalk(velocityMps));

        expectText(`${velocityMps.toFixed(2)} m/s`);
        expectRisk(level);
    });

    test('shows the signal and the gait measures of a walk, and why some are left out', async () => {
        await openResult(createWalkTest(0.8));

        expect(screen.getByLabelText('Vertical acceleration from 0 to 6 seconds')).toBeVisible();
        expectText('Cadence');
        expectText(/^Not shown: .*These need 30 strides/);
        expectText(/Thresholds are provisional/);
    });

    test('stands without its file', async () => {
        const assessmentId = await addResult(addSubject(), createTimedWalk(1));
        await services.documents.remove('recordings');

        await launchApp(`/results/${assessmentId}`);

        expectText(/file is missing or unreadable/);
        expectRisk('Low');
    });

    test('is deleted with its file, and leaves the history', async () => {
        const subjectId = addSubject();
        await addResult(subjectId, createTimedWalk(1));
        await launchApp(`/subjects/${subjectId}`);

        await press(/^Walking · 1\.00 m\/s$/);
        await press('Delete result');
        await answerDialog('Delete');

        expectText(/^No tests yet/);
        expectNothingStored();
    });

    test('takes a note', async () => {
        await openResult();

        await press('Add a note');
        await fillField('Note', 'New shoes');
        await press('Save');

        expectText('New shoes');
        expect(listAssessments()).toMatchObject([{ note: 'New shoes' }]);
    });

    test('does not lose a typed note to a swipe, or without a question', async () => {
        await openResult();
        await press('Add a note');
        await fillField('Note', 'New shoes');

        await swipeSheetAway();
        await press('Cancel');
        await answerDialog('Keep editing');

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('New shoes');
    });

    test('shows the change since the baseline and since the previous comparable test', async () => {
        const subjectId = addSubject();
        await addResult(subjectId, createTimedWalk(0.6), 30);
        await addResult(subjectId, createTimedWalk(0.85), 10);
        await addResult(subjectId, createTimedWalk(1, { distanceM: 10 }), 5);

        await launchApp(`/results/${await addResult(subjectId, createTimedWalk(0.8))}`);

        expectText('+0.20 m/s since baseline');
        expectText('A meaningful improvement');
        expectText('−0.05 m/s since 5 Jun');
        expectText('Too small to be sure');
    });

    test('shows the typical velocity for the age and the sex', async () => {
        const subjectId = addSubject({ birthYear: 1952, sex: 'F' });

        await launchApp(`/results/${await addResult(subjectId, createTimedWalk(1))}`);

        expectText('Typical for women 70–79: 1.13 m/s');
    });

    test('shows no typical velocity when the sex is unknown', async () => {
        const subjectId = addSubject({ birthYear: 1952 });

        await launchApp(`/results/${await addResult(subjectId, createTimedWalk(1))}`);

        expectRisk('Low');
        expectNoText(/^Typical for/);
    });
});

describe('the page of a subject', () => {
    test('names the result behind the overall badge, and marks it when it is old', async () => {
        const subjectId = addSubject();
        await addResult(subjectId, createTimedWalk(0.5), 400);
        await addResult(subjectId, createAbcTest(90));

        await launchApp(`/subjects/${subjectId}`);

        expectText('Walking · 0.50 m/s');
        expectText('11 May 2026 · over 12 months old');
        expect(getControl(/^Walking test · 0\.50.*High/)).toBeVisible();
    });

    test('proposes the walking aid of the last test', async () => {
        const subjectId = addSubject();
        await addResult(subjectId, createTimedWalk(0.8, { walkingAid: 'cane' }));

        await launchApp(`/subjects/${subjectId}/setup/dynamic`);

        expect(getControl('Cane', 'radio')).toBeChecked();
    });
});

describe('Progress', () => {
    async function openProgress(...tests) {
        const subjectId = addSubject();
        for (const [index, generatedTest] of tests.entries()) {
            await addResult(subjectId, generatedTest, 30 - 10 * index);
        }
        await launchApp(`/subjects/${subjectId}/progress`);
    }

    test('leads to the first test when there is no result', async () => {
        await openNewSubject('progress');
        await choose('Walking');
        expectText('No Walking results yet');

        await press('Start a test');

        expect(screen.getByLabelText('Distance (m)')).toHaveDisplayValue('5');
    });

    test('calls a single result the baseline', async () => {
        await openProgress(createTimedWalk(0.8));

        expectText(/^This is the baseline/);
        expectNoText(/since baseline/);
    });

    test('opens the Result of a tapped point', async () => {
        await openProgress(createTimedWalk(0.5), createTimedWalk(1.1));
        const chart = screen.getByLabelText(/^Gait velocity over 2 results/);
        const [line] = chart.findAll(({ props }) => /^M[\d.,]+L[\d.,]+$/.test(props.d));
        const [x, y] = line.props.d.match(/[\d.]+/g).map(Number);

        await runAction(() => fireGestureHandler(getByGestureTestId('trend-chart'), [{ x, y }]));

        expectRisk('High');
    });

    test('shows postural results per stance', async () => {
        const open = { moduleId: 'postural', samples: generateStanding({ durationS: 10 }) };
        await openProgress(open, open, { ...open, params: { eyes: 'closed' } });

        await choose(/^Eyes open/);
        expect(screen.getByLabelText(/^Sway velocity over 2 results/)).toBeVisible();
        await choose(/^Eyes closed/);

        expect(screen.getByLabelText(/^Sway velocity: one result/)).toBeVisible();
    });

    test('says when a change spans different walking aids', async () => {
        await openProgress(createTimedWalk(0.9), createTimedWalk(0.7, { walkingAid: 'cane' }));

        expectText('A meaningful decline · different walking aid');
    });
});
