import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { updateAssessmentNote } from '@/crud/assessments';
import { listExportRecords } from '@/crud/export-records';
import { assessments } from '@/db/schema';
import { shareExport } from '@/export/share-export';

import {
    addAssessment,
    addSubject,
    createStorage,
    readAllFiles,
    restartStorage,
} from './app-storage';
import { createWalkTest } from '../../dev/demo/generated-tests';

let initial, services, subjectId, abc, walk;
beforeAll(async () => {
    initial = await createStorage();
    subjectId = addSubject(initial, 'S-001', { birthYear: 1948, sex: 'F', notes: 'private' });
    abc = await addAssessment(initial, subjectId);
    walk = await addAssessment(initial, subjectId, createWalkTest(1));
    updateAssessmentNote(initial.database, walk.id, 'private');
});
beforeEach(async () => {
    services = await restartStorage(initial);
});

function exportFiles(request = {}, options = {}) {
    const defaults = { subjectId, content: 'recordings', assessmentIds: [abc.id, walk.id] };
    return shareExport(services, { ...defaults, destination: 'files', ...request }, options);
}

function getExportedFile() {
    return [...services.sharing.savedFiles, ...services.sharing.sharedFiles][0];
}

async function exportSummary(request) {
    await exportFiles(request);
    const text = strFromU8(unzipSync(getExportedFile().bytes)['summary.csv']);
    return { text, rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
}

test('one file is shared as the stored CSV', async () => {
    await exportFiles({ assessmentIds: [walk.id], destination: 'email' });

    const { cachePath, mimeType, bytes } = getExportedFile();
    expect([cachePath.split('/').at(-1), mimeType]).toEqual([`${walk.fileName}.csv`, 'text/csv']);
    expect(strFromU8(bytes)).toBe(await services.documents.readText(walk.filePath));
});

test.each(['files', 'email'])(
    'a ZIP for %s holds each stored file at its path',
    async (destination) => {
        await exportFiles({ destination });

        const { 'summary.csv': _summary, ...entries } = unzipSync(getExportedFile().bytes);
        const decode = (files) => files.map(([path, bytes]) => [path, strFromU8(bytes)]);
        expect(decode(Object.entries(entries))).toEqual(
            decode(await readAllFiles(services.documents)),
        );
    },
);

describe('summary.csv', () => {
    test('has a row per assessment, oldest first', async () => {
        const { rows } = await exportSummary();

        expect(rows).toMatchObject([
            { module: 'abc', primaryValue: '50', riskLevel: 'high', 'results.velocityMps': '' },
            {
                module: 'walking',
                birthYear: '1948',
                file: walk.filePath,
                'params.distanceM': '5',
                'results.velocityMps': '1',
            },
        ]);
    });

    test('of a study covers every subject', async () => {
        const other = await addAssessment(services, addSubject(services, 'S-002'));

        const { rows } = await exportSummary({
            subjectId: null,
            content: 'study',
            assessmentIds: [abc.id, other.id],
        });

        expect(rows.map(({ subjectCode }) => subjectCode)).toEqual(['S-001', 'S-002']);
    });

    test.each([
        ['=1+1', "'=1+1"],
        ['@SUM(A1)', "'@SUM(A1)"],
        ['-5', "'-5"],
        ['=1\n+1', "'=1 +1"],
        ['Doe, "J"', 'Doe, "J"'],
        ['王-1', '王-1'],
    ])('keeps the code %j as text', async (code, expected) => {
        addSubject(services, code, {}, subjectId);

        expect((await exportSummary()).rows[0]).toMatchObject({
            subjectCode: expected,
            module: 'abc',
        });
    });

    test('keeps a negative number a number', async () => {
        services.database
            .update(assessments)
            .set({ results: { stepRegularity: -0.25 } })
            .run();

        expect((await exportSummary()).rows[1]['results.stepRegularity']).toBe('-0.25');
    });

    test('holds no notes', async () => {
        expect((await exportSummary()).text).not.toContain('private');
    });

    test('keeps the row of a missing file, without a path', async () => {
        await services.documents.remove(abc.filePath);

        expect((await exportSummary()).rows.map(({ file }) => file)).toEqual(['', walk.filePath]);
    });
});

test.each([
    ['saved', () => [abc.id, walk.id]],
    ['failed', () => [abc.id]],
])('an export that ends as %s names its missing file', async (result, getIds) => {
    await services.documents.remove(abc.filePath);

    expect(await exportFiles({ assessmentIds: getIds() })).toEqual({
        result,
        error: { reason: 'missingFile', detail: `${abc.fileName}.csv` },
    });
});

test('progress rises to 1', async () => {
    const onProgress = jest.fn();

    await exportFiles({}, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('a cancelled export shares nothing and leaves no copy', async () => {
    const controller = new AbortController();

    await exportFiles({}, { signal: controller.signal, onProgress: () => controller.abort() });

    expect([getExportedFile(), services.cache.listPaths()]).toEqual([undefined, []]);
    expect(listExportRecords(services.database)).toMatchObject([{ status: 'cancelled' }]);
});

describe('a full disk', () => {
    const FAILURE = { result: 'failed', error: { reason: 'storageFull' } };
    const fillDisk = () => services.faults.setState({ isDiskFull: true });

    test('fails a single file and leaves no copy', async () => {
        fillDisk();

        expect(await exportFiles({ assessmentIds: [walk.id] })).toEqual(FAILURE);
        expect(services.cache.listPaths()).toEqual([]);
    });

    test('in the middle of a ZIP fails it and leaves no copy', async () => {
        expect(await exportFiles({}, { onProgress: fillDisk })).toEqual(FAILURE);
        expect(services.cache.listPaths()).toEqual([]);
    });

    test('that shortens a ZIP without an error fails it', async () => {
        const { openWriter } = services.cache;
        services.cache.openWriter = (path) => ({ ...openWriter(path), write: () => {} });

        expect(await exportFiles()).toEqual(FAILURE);
    });

    test('is reported even when the export record cannot be written', async () => {
        jest.spyOn(console, 'warn').mockImplementation(() => {});
        fillDisk();
        services.database.run(sql`PRAGMA query_only = ON`);

        expect(await exportFiles()).toEqual(FAILURE);
    });
});
