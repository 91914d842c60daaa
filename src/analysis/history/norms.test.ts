import { findNorm } from './norms';
import { createEntry } from '../../../test/storage/history-entries';

const walk = createEntry('walking', '2020-06-01T10:00');

test.each([
    ['M', [1.36, 1.43, 1.43, 1.43, 1.34, 1.26, 0.97]],
    ['F', [1.34, 1.34, 1.39, 1.31, 1.24, 1.13, 0.94]],
])('gives the means of Bohannon and Andrews for sex %s by age at the test', (sex, expected) => {
    const agesYears = [20, 39, 40, 55, 69, 79, 80];

    expect(agesYears.map((age) => findNorm(walk, { birthYear: 2020 - age, sex }).value)).toEqual(
        expected,
    );
});

test.each([
    [1945, { minAgeYears: 70, maxAgeYears: 79 }],
    [1918, { minAgeYears: 80, maxAgeYears: null }],
])('names the age group of someone born in %i', (birthYear, expected) => {
    expect(findNorm(walk, { birthYear, sex: 'F' })).toMatchObject(expected);
});

test.each([
    [null, 'F'],
    [1950, null],
    [1950, 'other'],
    [1950, 'unknown'],
    [2001, 'M'],
])('gives none for birth year %s and sex %s', (birthYear, sex) => {
    expect(findNorm(walk, { birthYear, sex })).toBeNull();
});

test('gives none for another module', () => {
    expect(findNorm({ ...walk, moduleId: 'tug' }, { birthYear: 1950, sex: 'F' })).toBeNull();
});
