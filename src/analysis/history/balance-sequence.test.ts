import { listTrials } from './balance-sequence';
import { createEntry } from '../../../test/storage/history-entries';

test('lists the four conditions of the mCTSIB in order', () => {
    expect(listTrials([], 'a').map(({ stance }) => stance)).toEqual([
        { eyes: 'open', feet: 'apart', surface: 'firm' },
        { eyes: 'closed', feet: 'apart', surface: 'firm' },
        { eyes: 'open', feet: 'apart', surface: 'foam' },
        { eyes: 'closed', feet: 'apart', surface: 'foam' },
    ]);
});

test('takes the latest attempt at each condition within the sequence', () => {
    const history = [
        createEntry('postural', '2026-03-01T10:03', { sequenceId: 'b' }),
        createEntry('postural', '2026-03-01T10:02', {
            sequenceId: 'a',
            params: { eyes: 'closed' },
        }),
        createEntry('postural', '2026-03-01T10:01', {
            sequenceId: 'a',
            params: { eyes: 'closed' },
        }),
    ];

    const entries = listTrials(history, 'a').map(({ entry }) => entry);

    expect(entries).toEqual([undefined, history[1], undefined, undefined]);
});
