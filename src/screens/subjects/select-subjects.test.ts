import { getCodeKey } from '@/crud/subjects';

import { filterSubjects, sortSubjects } from './select-subjects';

const SUBJECTS = [
    ['S-10', 'high', '2026-02-01'],
    ['s-2', 'low', '2026-05-01'],
    ['Åsa', 'notTested', null],
    ['A.1', 'high', '2026-03-01'],
    ['B', 'incomplete', '2026-01-01'],
    ['C', 'moderate', '2026-01-02'],
].map(([code, overallLevel, lastAssessedAt]) => {
    return {
        code,
        codeKey: getCodeKey(code),
        overallLevel,
        lastAssessedAt,
        createdAt: '2026-04-01',
    };
});

const joinCodes = (subjects) => subjects.map(({ code }) => code).join(' ');

test.each([
    ['code', 'A.1 Åsa B C s-2 S-10'],
    ['lastAssessed', 's-2 Åsa A.1 S-10 C B'],
    ['risk', 'A.1 S-10 C B s-2 Åsa'],
])('sorts by %s', (order, expected) => {
    expect(joinCodes(sortSubjects(SUBJECTS, order))).toBe(expected);
});

test.each([
    [' S-', 'all', 'S-10 s-2'],
    ['åS', 'all', 'Åsa'],
    ['.', 'all', 'A.1'],
    ['', 'high', 'S-10 A.1'],
    ['s', 'high', 'S-10'],
])('filters by %j and level %s', (search, level, expected) => {
    expect(joinCodes(filterSubjects(SUBJECTS, search, level))).toBe(expected);
});
