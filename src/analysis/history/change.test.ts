import { computeChanges, listLatestPerSeries } from './change';
import { createEntry } from '../../../test/storage/history-entries';

/** One result a day from `[primaryValue, params]`, oldest first; the history is newest first. */
function createHistory(moduleId, ...results) {
    return results
        .map(([primaryValue, params], index) =>
            createEntry(moduleId, `2026-03-0${index + 1}T10:00`, { primaryValue, params }),
        )
        .reverse();
}

const computeLatestChanges = (history) => computeChanges(history, history[0]);

test.each([
    ['walking', 0.9, 1, 0.1, 'improvement'],
    ['walking', 1, 0.9, -0.1, 'decline'],
    ['walking', 0.9, 0.99, 0.09, 'withinLimit'],
    ['walking', 0.904, 0.996, 0.1, 'improvement'],
    ['abc', 60, 73, 13, 'improvement'],
    ['abc', 60, 47.1, -12.9, 'withinLimit'],
    ['postural', 0.9, 0.3, -0.6, 'unrated'],
    ['tug', 10, 20, 10, 'unrated'],
])('%s from %d to %d differs by %d: %s', (moduleId, first, second, difference, verdict) => {
    expect(computeLatestChanges(createHistory(moduleId, [first], [second]))).toMatchObject([
        { reference: 'baseline', difference, verdict },
    ]);
});

test('compares with the baseline and with the previous measured test', () => {
    const history = createHistory('walking', [0.5], [1], [null], [0.8]);

    expect(computeLatestChanges(history)).toMatchObject([
        { reference: 'baseline', difference: 0.3 },
        { reference: 'previous', difference: -0.2 },
    ]);
});

test('ignores tests after the one in question', () => {
    const history = createHistory('walking', [0.5], [1]);

    expect(computeChanges(history, history[1])).toEqual([]);
});

test.each([
    ['walking', { distanceM: 10 }],
    ['postural', { eyes: 'closed' }],
])('does not compare %s across %j', (moduleId, params) => {
    expect(computeLatestChanges(createHistory(moduleId, [0.5], [1, params]))).toEqual([]);
});

test('marks a comparison across walking aids', () => {
    const history = createHistory('walking', [0.5, { walkingAid: 'cane' }], [1]);

    expect(computeLatestChanges(history)[0].hasDifferentAid).toBe(true);
});

test('lists the latest entry of each stance', () => {
    const history = createHistory('postural', [1], [2, { eyes: 'closed' }], [3]);

    expect(listLatestPerSeries(history, 'postural')).toEqual(history.slice(0, 2));
});
