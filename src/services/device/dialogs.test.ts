import { Alert } from 'react-native';

import type { DialogRequest } from '../types';
import { createDialogs } from './dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation();

function createRequest(title: string): DialogRequest<'keep' | 'discard'> {
    return {
        title,
        message: 'The recording is not saved.',
        actions: [
            { id: 'keep', label: 'Keep', style: 'cancel' },
            { id: 'discard', label: 'Discard', style: 'destructive' },
        ],
    };
}

const getShownTitles = () => alert.mock.calls.map(([title]) => title);

beforeEach(() => alert.mockClear());

test('resolves with the id of the pressed button', async () => {
    const choice = createDialogs().showDialog(createRequest('First'));

    alert.mock.calls[0][2]?.find((button) => button.text === 'Discard')?.onPress?.();

    expect(await choice).toBe('discard');
});

describe('a second dialog', () => {
    beforeEach(() => {
        const dialogs = createDialogs();
        void dialogs.showDialog(createRequest('First'));
        void dialogs.showDialog(createRequest('Second'));
    });

    test('waits for the first', () => {
        expect(getShownTitles()).toEqual(['First']);
    });

    test('opens when the first is answered', () => {
        alert.mock.calls[0][2]?.[0].onPress?.();

        expect(getShownTitles()).toEqual(['First', 'Second']);
    });

    test('opens when the system dismisses the first', () => {
        alert.mock.calls[0][3]?.onDismiss?.();

        expect(getShownTitles()).toEqual(['First', 'Second']);
    });
});
