import { screen } from '@testing-library/react-native';

import { enqueueUploads } from '@/crud/uploads';

import { createPosturalTest } from '../../dev/demo/generated-tests';
import { getTimeDaysAgo } from '../../dev/demo/record-test';
import { launchApp, services } from '../support/app';
import { expectText } from '../support/assertions';
import { choose, fillField, getControl, getDialog, press, recordFor } from '../support/operator';
import {
    addResult,
    addSubject,
    createTimedWalk,
    openNewSubject,
    openResult,
} from '../support/records';

describe('the walking distance', () => {
    test("starts from the subject's own last walk", async () => {
        const subjectId = addSubject();
        await addResult(subjectId, createTimedWalk(1, { distanceM: 10 }));

        await launchApp(`/subjects/${subjectId}/setup/walking`);

        expect(screen.getByLabelText('Distance (m)')).toHaveDisplayValue('10');
    });

    test('does not carry over to another subject', async () => {
        addSubject({ code: 'S-002' });
        await openNewSubject('setup/walking');
        await fillField('Distance (m)', '10');
        await recordFor(9);
        await press('Save');
        await press('Back');

        await press('S-002');
        await press(/^Walking test/);

        expect(screen.getByLabelText('Distance (m)')).toHaveDisplayValue('5');
    });
});

describe('two stances on one day', () => {
    beforeEach(async () => {
        const subjectId = addSubject();
        await addResult(subjectId, {
            moduleId: 'postural',
            params: { eyes: 'closed' },
            endReason: 'notCompleted',
        });
        await addResult(subjectId, { ...createPosturalTest(1), startedAt: getTimeDaysAgo(1, 5) });
        await launchApp(`/subjects/${subjectId}`);
    });

    test('show on the card as the stance that sets the overall risk', () => {
        expect(getControl(/^Postural test · Could not complete · High/)).toBeVisible();
    });

    test('are both in the report', async () => {
        await press('Export');
        await choose('PDF report');
        await press(/^E-mail/);

        expect(services.sharing.printedHtml[0]).toMatch(
            /could not complete[^]*Also: eyes open, feet apart, firm/,
        );
    });
});

describe('a Result', () => {
    test('states how long a postural test lasted', async () => {
        await openResult(createPosturalTest(1));

        expectText('Eyes open, feet apart, firm · 30 s');
    });

    test('warns before a delete that would cancel its upload', async () => {
        const subjectId = addSubject();
        const assessmentId = await addResult(subjectId, createTimedWalk(1));
        enqueueUploads(services.database, {
            id: 'export-1',
            subjectId,
            assessmentIds: [assessmentId],
        });
        await launchApp(`/results/${assessmentId}`);

        await press('Delete result');

        expect(getDialog()?.message).toMatch(/^Its upload has not gone through/);
    });
});

describe('a fall', () => {
    test("is refused before the subject's birth year", async () => {
        await launchApp(`/subjects/${addSubject({ birthYear: 1951 })}/falls/new`);

        await fillField('Year', '1926');
        await choose('Injured');
        await press('Save');

        expectText('The year cannot be before the subject’s birth year, 1951.');
    });
});
