import fc from 'fast-check';

import { MODULES } from '@/analysis/modules';

import { findUnusedFileName, proposeFileName } from './file-name';

const VALID_NAME = /^[A-Za-z0-9_-]{1,60}$/;
const TIME = new Date(2026, 2, 1, 9, 5, 7);

test.each([
    ['S-001', 'S-001'],
    ['José Müller', 'Jose-Muller'],
    ['../a/b', 'a-b'],
    ['Ｓ１', 'S1'],
    ['王小明', 'subject'],
    ['-5', '5'],
])('proposes the code %s as %s', (code, expected) => {
    expect(proposeFileName(code, 'walking', TIME)).toBe(`${expected}_walking_20260301-090507`);
});

test('proposes a valid name for any code', () => {
    const codes = fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.string({ maxLength: 100, size: 'max' }),
    );
    fc.assert(
        fc.property(codes, fc.constantFrom(...MODULES), (code, { id }) => {
            expect(proposeFileName(code, id, TIME)).toMatch(VALID_NAME);
        }),
        { seed: 1, numRuns: 500 },
    );
});

test('numbers duplicates from -2', () => {
    const usedNames = ['visit', 'visit-2'];

    expect(findUnusedFileName('visit', (name) => usedNames.includes(name))).toBe('visit-3');
});

test('keeps any number of duplicates valid and distinct', () => {
    const names = fc.stringMatching(VALID_NAME, { size: 'large' });
    fc.assert(
        fc.property(names, fc.integer({ min: 1, max: 120 }), (name, copyCount) => {
            const usedNames = new Set();
            for (let index = 0; index < copyCount; index++) {
                usedNames.add(findUnusedFileName(name, (other) => usedNames.has(other)));
            }
            expect([...usedNames].filter((other) => VALID_NAME.test(other))).toHaveLength(
                copyCount,
            );
        }),
        { seed: 2, numRuns: 50, examples: [['x'.repeat(60), 120]] },
    );
});
