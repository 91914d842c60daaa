import { applyFallsRule, computeTestLevel, countRecentFalls, isOutdated } from './overall-risk';
import { createEntry } from '../../../test/storage/history-entries';

const NOW = new Date('2026-06-15T12:00');

function createRated(moduleId, riskLevel, dayAndHour = '01T10', params = {}) {
    return createEntry(moduleId, `2026-03-${dayAndHour}:00`, { riskLevel, params });
}

const lowWalk = createRated('walking', 'low');
const FOAM = { surface: 'foam' };

test.each([
    ['no result', [], 'notTested'],
    ['only a failed test', [createRated('walking', null)], 'incomplete'],
    ['a low ABC', [createRated('abc', 'low')], 'low'],
    ['a low walk', [lowWalk], 'low'],
    ['a low TUG', [createRated('tug', 'low')], 'low'],
    [
        'only other low results',
        ['postural', 'dynamic', 'chairStand'].map((id) => createRated(id, 'low')),
        'incomplete',
    ],
    ['a moderate result that cannot support low', [createRated('dynamic', 'moderate')], 'moderate'],
    [
        'different levels',
        [lowWalk, createRated('abc', 'high'), createRated('tug', 'moderate')],
        'high',
    ],
    ['a better repeat on the same day', [lowWalk, createRated('walking', 'high', '01T09')], 'low'],
    [
        'a failed test after a high one',
        [createRated('dynamic', null, '02T10'), createRated('dynamic', 'high')],
        'high',
    ],
    [
        'a worse stance earlier on the latest day',
        [createRated('postural', 'low', '02T23'), createRated('postural', 'high', '02T00', FOAM)],
        'high',
    ],
    [
        'a worse stance on an earlier day',
        [
            createRated('postural', 'low', '02T00'),
            createRated('postural', 'high', '01T23', FOAM),
            lowWalk,
        ],
        'low',
    ],
])('the level with %s', (_, history, expected) => {
    expect(computeTestLevel(history)).toBe(expected);
});

test.each([
    ['one fall', [['2026-06-01', false]], 'low'],
    ['an injurious fall', [['2026-06-01', true]], 'high'],
    ['an injurious fall 12 months ago', [['2025-06-15', true]], 'high'],
    ['an injurious fall before that', [['2025-06-14', true]], 'low'],
    [
        'two falls',
        [
            ['2026-06-01', false],
            ['2025-07-01', false],
        ],
        'high',
    ],
    [
        'two falls, one of them old',
        [
            ['2026-06-01', false],
            ['2025-01-01', false],
        ],
        'low',
    ],
])('a low level with %s', (_, rows, expected) => {
    const falls = rows.map(([date, isInjurious]) => ({ date, isInjurious }));

    expect(applyFallsRule('low', countRecentFalls(falls, NOW))).toBe(expected);
});

test.each([
    ['2025-06-14T23:59', true],
    ['2025-06-15T00:00', false],
])('a result of %s is outdated: %s', (localTime, expected) => {
    expect(isOutdated(createEntry('abc', localTime), NOW)).toBe(expected);
});
