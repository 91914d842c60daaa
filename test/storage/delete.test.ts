import { sql } from 'drizzle-orm';

import { listAssessmentFiles, updateAssessmentNote } from '@/crud/assessments';
import { upsertFall } from '@/crud/falls';
import { listSubjects } from '@/crud/subject-summaries';
import { findSubject } from '@/crud/subjects';
import { findNextUpload, recordUploadAttempt } from '@/crud/uploads';
import { shareExport } from '@/export/share-export';
import { deleteAssessment, deleteSubject } from '@/recording/delete-records';
import { listDrafts } from '@/recording/drafts';

import {
    addAssessment,
    addDraft,
    addSubject,
    createStorage,
    readAllFiles,
    restartStorage,
} from './app-storage';
import { runWithFaultAtEachStep } from './step-faults';
import { createAbcTest } from '../../dev/demo/generated-tests';
import { enqueueExport } from '../upload/queue-setup';

/** Part of every code and note of the subject that is deleted, and of nothing else. */
const MARKER = 'Zqxj';

/** Enough rows of changing length for SQLite to split and rearrange pages around the subject's. */
function editOtherSubjects(services, roundIndex) {
    for (let index = 0; index < 40; index++) {
        const notes = 'n'.repeat((index * 37 + roundIndex * 211) % 600);
        addSubject(services, `Z${index}-${roundIndex}`, { notes }, `other-${index}`);
    }
}

async function addPrivateData(services, subjectId, roundIndex) {
    const { database } = services;
    const code = `${MARKER}-${roundIndex}`;
    addSubject(services, code, { notes: `${MARKER} `.repeat(20 + 170 * roundIndex) }, subjectId);
    const assessment = await addAssessment(services, subjectId);
    updateAssessmentNote(database, assessment.id, `${MARKER} was tired`);
    const fall = { id: code.slice(-1), date: '2026-01-01', isInjurious: false, note: MARKER };
    upsertFall(database, { ...fall, subjectId });
    enqueueExport(services, [assessment]);
    recordUploadAttempt(database, findNextUpload(database), 'https://clinic.example/', {
        status: 'failed',
        error: { reason: 'refused', detail: `HTTP 400: unknown subject ${code}` },
    });
    return assessment;
}

let initial, subjectId, assessments, keptAssessment, keptDraft;
beforeAll(async () => {
    initial = await createStorage();
    // Without secure_delete, every edit leaves the stale bytes that otherwise only some splits do.
    initial.database.run(sql`PRAGMA secure_delete = OFF`);
    subjectId = 'deleted-subject';
    assessments = [];
    for (const roundIndex of [0, 1, 2]) {
        assessments.push(await addPrivateData(initial, subjectId, roundIndex));
        editOtherSubjects(initial, roundIndex);
    }
    await addDraft(initial, subjectId);
    keptAssessment = await addAssessment(initial, 'other-0');
    keptDraft = await addDraft(initial, 'other-0');
});
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

async function exportEverything(services) {
    const assessmentIds = listAssessmentFiles(services.database).map(({ id }) => id);
    for (const request of [
        { subjectId, content: 'recordings', assessmentIds: [assessments[0].id] },
        { subjectId, content: 'recordings', assessmentIds },
        { subjectId, content: 'report', assessmentIds: [] },
        { subjectId: null, content: 'study', assessmentIds },
    ]) {
        const { result } = await shareExport(services, { ...request, destination: 'files' });
        expect(result).toBe('saved');
    }
    await services.cache.writeText('Print/interrupted.pdf', MARKER);
}

/** The names of the database and the files that hold the marker, in any case. */
async function findMarker({ sqlite, documents, cache, keyValueStore }) {
    const contents = [
        ['database', sqlite.exportBytes()],
        ['settings', JSON.stringify([...keyValueStore.values])],
        ...(await readAllFiles(documents)),
        ...(await readAllFiles(cache)),
    ];
    const pattern = new RegExp(MARKER, 'i');
    return contents
        .filter(([name, bytes]) => pattern.test(name + Buffer.from(bytes).toString('latin1')))
        .map(([name]) => name);
}

function countRows({ database }, tables) {
    return tables.map((table) => database.values(sql.raw(`select count(*) from ${table}`))[0][0]);
}

function expectFilesToMatchRows({ database, documents }) {
    const rowPaths = listAssessmentFiles(database).map(({ filePath }) => filePath);
    expect(documents.listPaths().filter((path) => !path.startsWith('drafts/'))).toEqual(
        rowPaths.sort(),
    );
    expect(rowPaths).toContain(keptAssessment.filePath);
}

describe('deleting a subject', () => {
    test('leaves its code and notes nowhere in the database, the documents or the cache', async () => {
        const services = await restartStorage(initial);
        await services.documents.remove(assessments[1].filePath);
        await exportEverything(services);
        expect((await findMarker(services)).length).toBeGreaterThan(6);

        await deleteSubject(services, subjectId);

        expect(await findMarker(services)).toEqual([]);
    });

    test('cascades to its rows, and to no others', async () => {
        const services = await restartStorage(initial);

        await deleteSubject(services, subjectId);

        const ownedTables = ['falls', 'export_records', 'uploads', 'pending_file_deletions'];
        const sharedTables = ['subjects', 'assessments', 'abc_answers', 'subject_summaries'];
        expect(countRows(services, ownedTables)).toEqual([0, 0, 0, 0]);
        expect(countRows(services, sharedTables)).toEqual([40, 1, 16, 1]);
    });

    test.each(['failure', 'death'])(
        'is complete or undone after a %s at any step',
        async (fault) => {
            const operation = (services) => deleteSubject(services, subjectId);

            for await (const { step, restarted, hasSucceeded } of runWithFaultAtEachStep(
                initial,
                fault,
                operation,
            )) {
                expectFilesToMatchRows(restarted);
                expect({
                    step,
                    hasSubject: findSubject(restarted.database, subjectId) !== null,
                    hasMarker: (await findMarker(restarted)).length > 0,
                    draftCount: listDrafts(restarted.documents).length,
                }).toEqual({
                    step,
                    hasSubject: !hasSucceeded,
                    hasMarker: !hasSucceeded,
                    draftCount: hasSucceeded ? 1 : 2,
                });
                expect(listDrafts(restarted.documents)[0].id).toBe(keptDraft.id);
            }
        },
    );
});

describe('deleting an assessment', () => {
    test.each(['failure', 'death'])(
        'is complete or undone after a %s at any step',
        async (fault) => {
            const operation = (services) => deleteAssessment(services, assessments[0]);

            for await (const { restarted, hasSucceeded } of runWithFaultAtEachStep(
                initial,
                fault,
                operation,
            )) {
                expectFilesToMatchRows(restarted);
                expect(countRows(restarted, ['assessments', 'abc_answers', 'uploads'])).toEqual(
                    hasSucceeded ? [3, 48, 2] : [4, 64, 3],
                );
            }
        },
    );

    test('removes the copies made for export', async () => {
        const services = await restartStorage(initial);
        await exportEverything(services);

        await deleteAssessment(services, assessments[0]);

        expect(services.cache.listPaths()).toEqual([]);
    });

    test('returns the subjects list to the result before it', async () => {
        const services = await createStorage();
        const id = addSubject(services);
        const startedAt = '2026-01-01T10:00:00.000Z';
        await addAssessment(services, id, { ...createAbcTest(100), startedAt });

        await deleteAssessment(services, await addAssessment(services, id, createAbcTest(30)));

        expect(listSubjects(services.database)).toMatchObject([
            { overallLevel: 'low', lastAssessedAt: startedAt },
        ]);
    });
});
