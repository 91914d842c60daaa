import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { findSubject } from '@/crud/subjects';

import { launchApp, restartApp, services } from '../support/app';
import { expectNoText, expectText } from '../support/assertions';
import {
    answerDialog,
    choose,
    fillField,
    getControl,
    getDialog,
    press,
    pressSystemBack,
    pressTwice,
} from '../support/operator';
import { addResult, addSubject, createTimedWalk, openNewSubject } from '../support/records';

function getRowOffset(element) {
    return StyleSheet.flatten(element.props.style)?.top ?? getRowOffset(element.parent);
}

/** FlashList recycles its rows, so their order on the screen is not their order in the tree. */
function listVisibleCodes() {
    return screen
        .queryAllByText(/^S-\d+$/)
        .sort((first, second) => getRowOffset(first) - getRowOffset(second))
        .map(({ props }) => props.children);
}

describe('the subjects list', () => {
    beforeEach(async () => {
        await addResult(addSubject({ code: 'S-10' }), createTimedWalk(0.5), 2);
        await addResult(addSubject({ code: 'S-2' }), createTimedWalk(0.8), 3);
        await addResult(addSubject({ code: 'S-31' }), createTimedWalk(1.2), 1);
        await launchApp();
    });

    test('shows the last assessed first, with the date and the badge', () => {
        expect(listVisibleCodes()).toEqual(['S-31', 'S-10', 'S-2']);
        expect(getControl('S-31')).toHaveTextContent(/Assessed yesterday.*Low/);
    });

    test('searches by code without regard to case', async () => {
        await fillField('Search by code', 's-1');

        expect(listVisibleCodes()).toEqual(['S-10']);
    });

    test('leads back to all subjects when none matches', async () => {
        await fillField('Search by code', 'X');
        expectText('No subject matches');

        await press('Show all subjects');

        expect(listVisibleCodes()).toHaveLength(3);
    });

    test('sorts by risk', async () => {
        await press('Sort subjects');
        await choose('Highest risk first');

        expect(listVisibleCodes()).toEqual(['S-10', 'S-2', 'S-31']);
    });

    test('sorts codes by their numbers, also after a restart', async () => {
        await press('Sort subjects');
        await choose('Code');
        await restartApp();

        expect(listVisibleCodes()).toEqual(['S-2', 'S-10', 'S-31']);
    });

    test('filters by risk level', async () => {
        await choose('Moderate');

        expect(listVisibleCodes()).toEqual(['S-2']);
    });
});

describe('the subject form', () => {
    test('shows an edit on the page of the subject, and reads a decimal comma', async () => {
        const subjectId = addSubject();
        await launchApp(`/subjects/${subjectId}`);

        await press('Edit subject');
        await fillField('Birth year', '1950');
        await choose('Female');
        await fillField('Height', '164,5');
        await press('Save');

        expectText('Female · born 1950 · 164.5 cm');
        expect(findSubject(services.database, subjectId)).toMatchObject({ heightCm: 164.5 });
    });

    test('refuses each value beyond its limit by name', async () => {
        await launchApp('/subjects/new');

        await fillField('Code', 'S'.repeat(41));
        await fillField('Birth year', '2028');
        await fillField('Height', '251');
        await fillField('Notes', 'n'.repeat(2001));
        await press('Save');

        expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
            'Code can have at most 40 characters.',
            'Birth year must be a number from 1902 to 2027.',
            'Height must be a number from 50 to 250\u00a0cm.',
            'Notes can have at most 2000 characters.',
        ]);
    });

    test.each([
        ['   ', 'Enter a code.'],
        [' s-001 ', /already used/],
    ])('refuses the code "%s"', async (code, message) => {
        addSubject({ code: 'S-001' });
        await launchApp('/subjects/new');

        await fillField('Code', code);
        await press('Save');

        expectText(message);
    });

    test('adds one subject on a double tap', async () => {
        await launchApp('/subjects/new');
        await fillField('Code', 'S-7');

        await pressTwice('Save');
        expect(getDialog()).toBeNull();
        await press('Back');

        expect(listVisibleCodes()).toEqual(['S-7']);
    });

    test('asks before typed text is lost', async () => {
        await launchApp('/subjects/new');
        await fillField('Code', 'S-7');

        await pressSystemBack();
        await answerDialog('Keep editing');
        expect(screen.getByLabelText('Code')).toHaveDisplayValue('S-7');
        await press('Back');
        await answerDialog('Discard');

        expectText(/^No subjects yet/);
    });

    test('keeps the subject when its deletion is cancelled', async () => {
        const subjectId = addSubject();
        await launchApp(`/subjects/${subjectId}/edit`);

        await press('Delete subject');
        await answerDialog('Cancel');

        expect(findSubject(services.database, subjectId)).not.toBeNull();
    });

    test('deletes an edited subject without a second question', async () => {
        await openNewSubject('edit');
        await fillField('Notes', 'Moved away');

        await press('Delete subject');
        await answerDialog('Delete');

        expect(getDialog()).toBeNull();
        expectText(/^No subjects yet/);
    });
});

describe('the falls log', () => {
    async function addFall(injury, year = '2027') {
        await press('Add fall');
        await fillField('Year', year);
        await choose(injury);
        await press('Save');
    }

    beforeEach(async () => {
        const subjectId = addSubject();
        await addResult(subjectId, createTimedWalk(1.2));
        await launchApp(`/subjects/${subjectId}/falls`);
    });

    test.each([
        ['one fall without injury', [['Not injured']], 'Low'],
        ['one fall with injury', [['Injured']], 'High'],
        ['two falls', [['Not injured'], ['Not injured']], 'High'],
        ['an injury two years ago', [['Injured', '2025']], 'Low'],
    ])('rates a fast walker with %s', async (_, falls, level) => {
        for (const [injury, year] of falls) {
            await addFall(injury, year);
        }

        await press('Back');

        expect(getControl('S-001')).toHaveTextContent(new RegExp(`${level}$`));
    });

    test('shows an edited fall', async () => {
        await addFall('Not injured');

        await press('15 Jun 2027');
        await fillField('Day', '3');
        await fillField('Note', 'On the stairs');
        await press('Save');

        expect(getControl('3 Jun 2027')).toHaveTextContent(/On the stairs/);
        expectNoText('15 Jun 2027');
    });

    test('deletes a fall', async () => {
        await addFall('Injured');

        await press('15 Jun 2027');
        await press('Delete fall');
        await answerDialog('Delete');

        expectText('No falls logged');
    });

    test.each([
        ['31', /^Enter a real date/],
        ['16', 'The date cannot be in the future.'],
    ])('refuses day %s of the current month, and a missing injury', async (day, message) => {
        await press('Add fall');

        await fillField('Day', day);
        await press('Save');

        expectText(message);
        expectText('Choose whether the subject was injured.');
    });
});
