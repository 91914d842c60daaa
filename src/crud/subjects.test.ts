import fc from 'fast-check';

import { upsertFall } from './falls';
import { listSubjects } from './subject-summaries';
import { findSubject, getCodeKey, isCodeUsed } from './subjects';
import { addSubject, createStorage } from '../../test/storage/app-storage';

const codes = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 });

test.each([
    ['S-001', 's-001'],
    ['S 001', ' S  001 '],
    ['Åsa', 'a\u030Asa'],
    ['ИВАН', 'иван'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['STRASSE', 'straße'],
    ['S1', 'Ｓ１'],
    ['S-001', 'S-001\u200b'],
])('%s and %j are the same code', async (code, otherCode) => {
    const services = await createStorage();
    addSubject(services, code);

    expect(isCodeUsed(services.database, otherCode)).toBe(true);
    expect(() => addSubject(services, otherCode)).toThrow('UNIQUE');
});

test('codes that differ in an accent are different', () => {
    expect(getCodeKey('José')).not.toBe(getCodeKey('Jose'));
});

test('a subject does not conflict with its own code', async () => {
    const services = await createStorage();

    expect(isCodeUsed(services.database, 'S-001', addSubject(services, 'S-001'))).toBe(false);
});

test('the key of a code in any script ignores case and Unicode form', () => {
    fc.assert(
        fc.property(codes, (code) => {
            const variants = [code.toUpperCase(), code.toLowerCase(), code.normalize('NFD')];
            expect(new Set([code, ...variants].map(getCodeKey)).size).toBe(1);
        }),
        { seed: 3, numRuns: 1000, examples: [['ΐ'], ['İ'], ['ǰ']] },
    );
});

test('a code in any script is stored as typed', async () => {
    const services = await createStorage();
    fc.assert(
        fc.property(codes, (code) => {
            addSubject(services, code, {}, 'id');
            expect(findSubject(services.database, 'id').code).toBe(code);
        }),
        { seed: 4 },
    );
});

test.each([
    [['2026-01-01'], true, 'high'],
    [['2026-01-01'], false, 'notTested'],
    [['2025-06-15', '2026-01-01'], false, 'high'],
    [['2025-06-14', '2026-01-01'], false, 'notTested'],
])('falls on %j, injurious %s, list the subject as %s', async (dates, isInjurious, expected) => {
    const services = await createStorage();
    const subjectId = addSubject(services);
    for (const date of dates) {
        upsertFall(services.database, { id: date, subjectId, date, isInjurious, note: '' });
    }

    expect(listSubjects(services.database, new Date(2026, 5, 15))[0].overallLevel).toBe(expected);
});
