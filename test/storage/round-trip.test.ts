import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { runToCompletion } from '@/analysis/computation';
import { getModule } from '@/analysis/modules';
import { mapColumns, SAMPLE_COLUMNS } from '@/analysis/samples';
import { saveThresholds } from '@/crud/risk-thresholds';
import { parseRecordingCsv } from '@/export/csv/parse';

import { addAssessment, addSubject, createStorage } from './app-storage';
import { getStoredEvaluation, reanalyzeCsv } from './saved-file';
import { evaluateWithDefaults } from '../../dev/signals/capture';
import { filterRows, selectRows } from '../../dev/signals/perturb';
import { generateStanding } from '../../dev/signals/standing';
import { generateChairStand, generateTug } from '../../dev/signals/transfers';
import { generateWalk } from '../../dev/signals/walking';

const GENERATORS = {
    walking: (options) => generateWalk({ ...options, durationS: 6 }).samples,
    postural: (options) => generateStanding({ ...options, durationS: 10 }),
    dynamic: (options) => generateWalk({ ...options, durationS: 36, strideTimeS: 1 }).samples,
    tug: (options) => generateTug(options).samples,
    chairStand: (options) => generateChairStand(options).samples,
};
const MODULE_IDS = Object.keys(GENERATORS);

let services, subjectId;
beforeEach(async () => {
    services = await createStorage();
    subjectId = addSubject(services);
});

async function saveTest(test) {
    const assessment = await addAssessment(services, subjectId, test);
    return { assessment, text: await services.documents.readText(assessment.filePath) };
}

async function expectRoundTrip(test) {
    const { assessment, text } = await saveTest(test);
    expect(reanalyzeCsv(text)).toEqual(getStoredEvaluation(assessment));
    return { assessment, text };
}

describe('a saved file reproduces its result', () => {
    test.each(MODULE_IDS)('for %s', async (moduleId) => {
        const options = fc.record({
            seed: fc.integer({ min: 1, max: 1e6 }),
            sampleRateHz: fc.constantFrom(50, 100),
            jitterRatio: fc.constantFrom(0, 0.3),
        });
        await fc.assert(
            fc.asyncProperty(options, async ({ sampleRateHz, ...rest }) => {
                const samples = GENERATORS[moduleId]({ sampleRateHz, ...rest });
                const params = { sampleRateHz, distanceM: 7.5, eyes: 'closed', walkingAid: 'cane' };
                const { assessment } = await expectRoundTrip({ moduleId, samples, params });
                expect(assessment.status).toBe('saved');
            }),
            { seed: 5, numRuns: 2 },
        );
    });

    test('for any answers', async () => {
        const answer = fc.option(fc.nat(10).map((step) => 10 * step));
        await fc.assert(
            fc.asyncProperty(
                fc.array(answer, { minLength: 16, maxLength: 16 }),
                async (answers) => {
                    await expectRoundTrip({ moduleId: 'abc', answers });
                },
            ),
            {
                seed: 6,
                numRuns: 20,
                examples: [[new Array(16).fill(null)], [new Array(16).fill(0)]],
            },
        );
    });

    test.each(['operator', 'notCompleted'])('for a test ended as %s', async (endReason) => {
        await expectRoundTrip({
            moduleId: 'tug',
            samples: GENERATORS.tug(),
            endS: 7.25,
            endReason,
        });
    });

    test('for a walk without samples', async () => {
        await expectRoundTrip({ moduleId: 'walking', endS: 5, endReason: 'operator' });
    });

    test('with the thresholds that it was saved with', async () => {
        const thresholds = { lowRiskLimit: 1.4, highRiskLimit: 1.2 };
        saveThresholds(services.database, getModule('walking'), 'default', thresholds);

        const { text } = await saveTest({ moduleId: 'walking', endS: 5 });

        expect(reanalyzeCsv(text).riskLevel).toBe('high');
    });
});

test('a saved file holds exactly the finite numbers and the missing channels it was given', async () => {
    const value = fc.double({ noDefaultInfinity: true }).map((number) => number + 0);
    const row = fc.array(value, { minLength: 13, maxLength: 13 });
    await fc.assert(
        fc.asyncProperty(fc.array(row), async (rows) => {
            const samples = mapColumns((column) =>
                Float64Array.from(rows, (cells) => cells[SAMPLE_COLUMNS.indexOf(column)]),
            );
            const { text } = await saveTest({ moduleId: 'postural', samples, endS: 30 });
            expect(runToCompletion(parseRecordingCsv(text)).samples).toEqual(samples);
        }),
        { seed: 7, numRuns: 20 },
    );
});

test('any subject code stays on one summary line that no spreadsheet runs', async () => {
    await fc.assert(
        fc.asyncProperty(fc.string({ unit: 'grapheme', minLength: 1 }), async (code) => {
            addSubject(services, code, {}, subjectId);
            const { text } = await expectRoundTrip();
            expect(
                text
                    .slice(text.indexOf('#'))
                    .trim()
                    .split(/[\r\n]/),
            ).toEqual(text.match(/^#[^\r\n]*/gm));
            expect(text).not.toMatch(/^#subjectCode,"?[=+@-]/m);
        }),
        {
            seed: 8,
            numRuns: 15,
            examples: [['=1+1'], ['a,"b'], ['=1\n2,3'], ['a\rb'], ['=1\u2028']],
        },
    );
});

describe.each(MODULE_IDS)('a damaged %s stream', (moduleId) => {
    const cleanSamples = GENERATORS[moduleId]({ sampleRateHz: 50 });
    const rowCount = cleanSamples.t.length;
    const endS = cleanSamples.t[rowCount - 1];

    const damage = fc.record({
        kind: fc.constantFrom('gap', 'duplicate', 'backward', 'value'),
        startIndex: fc.nat(rowCount),
        length: fc.constantFrom(1, 8, 40, rowCount),
        column: fc.constantFrom('t', 'accX', 'accY', 'gyroY'),
        value: fc.constantFrom(NaN, NaN, 0, -5, 1e9),
    });

    function applyDamage(samples, { kind, startIndex, length, column, value }) {
        const rowIndices = [...samples.t.keys()];
        const range = rowIndices.slice(startIndex, startIndex + length);
        const replacement = {
            gap: [],
            duplicate: [...range, ...range],
            backward: [...range].reverse(),
        };
        rowIndices.splice(startIndex, length, ...(replacement[kind] ?? range));
        const damaged = selectRows(samples, rowIndices);
        if (kind === 'value') {
            damaged[column].fill(value, startIndex, startIndex + length);
        }
        return damaged;
    }

    test('is stored without NaN, and its file reproduces the outcome', async () => {
        await fc.assert(
            fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 3 }), async (damages) => {
                const samples = damages.reduce(applyDamage, cleanSamples);
                fc.pre(
                    evaluateWithDefaults(getModule(moduleId), { samples, endS }).status !==
                        'invalid',
                );
                const { assessment, text } = await expectRoundTrip({ moduleId, samples, endS });
                expect(text).not.toMatch(/NaN|Infinity|null/);
                expect(assessment.riskLevel === null).toBe(assessment.status === 'failed');
            }),
            { seed: 9, numRuns: 5 },
        );
    });

    test.each([
        ['5 Hz', filterRows(cleanSamples, (_, index) => index % 10 === 0)],
        ['a gap in every second', filterRows(cleanSamples, (timeS) => timeS % 1 < 0.8)],
        ['no acceleration', { ...cleanSamples, accY: cleanSamples.accY.map(() => NaN) }],
        ['one timestamp', { ...cleanSamples, t: cleanSamples.t.map(() => 1) }],
    ])('with %s gives no result from the signal', (_, samples) => {
        const { riskLevel, results } = evaluateWithDefaults(getModule(moduleId), { samples, endS });

        // The velocity of a walk comes from the clock, so it keeps its level.
        expect(moduleId === 'walking' ? (results.stepCount ?? null) : riskLevel).toBeNull();
    });
});

test('the time zone and the locale change only the offset of the start time', () => {
    const printCsv = (TZ, LC_ALL) =>
        execFileSync(process.execPath, ['--import', 'tsx', require.resolve('./print-csv')], {
            env: { ...process.env, TZ, LC_ALL },
            encoding: 'utf8',
        });

    const text = printCsv('Asia/Kathmandu', 'de_DE.UTF-8');

    expect(text.replace('2026-03-02T05:15:00.000+05:45', '2026-03-01T23:30:00.000+00:00')).toBe(
        printCsv('UTC', 'en_US.UTF-8'),
    );
    expect(text).toContain('+05:45');
});
