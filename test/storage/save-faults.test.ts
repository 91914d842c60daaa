import { listAnswers } from '@/crud/abc-answers';
import { findAssessment, listAssessmentFiles } from '@/crud/assessments';
import { StorageFullError } from '@/recording/atomic-write';
import { listUnsavedDrafts, readDraft, writeDraft } from '@/recording/drafts';
import { saveAssessment } from '@/recording/save-assessment';

import {
    addAssessment,
    addDraft,
    addSubject,
    createStorage,
    readAllFiles,
    restartStorage,
} from './app-storage';
import { runWithFaultAtEachStep } from './step-faults';

let services, subjectId, earlier, draft;
beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    services = await createStorage();
    subjectId = addSubject(services);
    earlier = await addAssessment(services, subjectId);
    draft = await addDraft(services, subjectId);
});

async function readState(storage) {
    const files = await readAllFiles(storage.documents);
    return {
        rows: listAssessmentFiles(storage.database),
        files: files.map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
    };
}

function listFileNames() {
    return listAssessmentFiles(services.database).map(({ fileName }) => fileName);
}

describe.each(['failure', 'death', 'shortWrite'])(
    'after a %s at any step and a restart',
    (fault) => {
        test('a save has happened completely, or not at all and left its draft', async () => {
            const save = (storage) => saveAssessment(storage, draft, 'visit');
            const saved = await restartStorage(services);
            await save(saved);
            const [unsavedState, savedState] = [await readState(services), await readState(saved)];

            for await (const run of runWithFaultAtEachStep(services, fault, save)) {
                expect([run.step, await readState(run.restarted)]).toEqual([
                    run.step,
                    run.hasSucceeded ? savedState : unsavedState,
                ]);
            }
        });

        test('a questionnaire has all of its answers or no row', async () => {
            const save = (storage) => addAssessment(storage, subjectId);

            for await (const { restarted, hasSucceeded } of runWithFaultAtEachStep(
                services,
                fault,
                save,
            )) {
                const answerCounts = listAssessmentFiles(restarted.database).map(
                    ({ id }) => listAnswers(restarted.database, id).length,
                );
                expect(answerCounts).toEqual(hasSucceeded ? [16, 16] : [16]);
            }
        });

        test('a draft is whole or absent', async () => {
            const write = (storage) => writeDraft(storage.documents, { ...draft, id: 'second' });

            for await (const { restarted, hasSucceeded } of runWithFaultAtEachStep(
                services,
                fault,
                write,
            )) {
                const sizes = restarted.documents
                    .listPaths()
                    .filter((path) => path !== earlier.filePath)
                    .map((path) => restarted.documents.getSize(path));
                expect(sizes).toEqual(hasSucceeded ? [sizes[0], sizes[0]] : [sizes[0]]);
            }
        });
    },
);

test('a draft is offered after a restart, with the same capture', async () => {
    const restarted = await restartStorage(services);

    const [info] = listUnsavedDrafts(restarted);

    expect((await readDraft(restarted.documents, info)).capture).toEqual(draft.capture);
});

describe('on a full disk', () => {
    test('a save fails as StorageFullError and leaves no file or row', async () => {
        const expected = await readState(services);
        services.faults.setState({ isDiskFull: true });

        await expect(saveAssessment(services, draft)).rejects.toThrow(StorageFullError);

        expect(await readState(services)).toEqual(expected);
    });

    test('a save that SQLite refuses first also fails as StorageFullError', async () => {
        services.faults.setState({ isDiskFull: true });
        services.sqlite.prepareSync('PRAGMA query_only = ON').executeSync([]);

        await expect(saveAssessment(services, draft)).rejects.toThrow(StorageFullError);
    });

    test('a retry after space is freed keeps the requested name', async () => {
        services.faults.setState({ isDiskFull: true });
        await saveAssessment(services, draft, 'visit').catch(() => {});
        services.faults.setState({ isDiskFull: false });

        await saveAssessment(services, draft, 'visit');

        expect(listFileNames()).toEqual(['visit', earlier.fileName]);
    });
});

test('a name that differs from a stored one only in case gets -2', async () => {
    await saveAssessment(services, draft, 'Visit');
    await saveAssessment(services, { ...draft, id: 'second' }, 'VISIT');

    expect(listFileNames()).toEqual(['VISIT-2', 'Visit', earlier.fileName]);
});

test('two simultaneous saves under one name keep both files', async () => {
    await Promise.allSettled([
        saveAssessment(services, draft, 'visit'),
        saveAssessment(services, { ...draft, id: 'second' }, 'visit'),
    ]);

    const rowPaths = listAssessmentFiles(services.database).map(({ filePath }) => filePath);
    expect(rowPaths).toHaveLength(3);
    expect(services.documents.listPaths()).toEqual(rowPaths.sort());
});

test('two simultaneous saves of one draft store it once, with its file', async () => {
    await Promise.allSettled([saveAssessment(services, draft), saveAssessment(services, draft)]);

    const { filePath } = findAssessment(services.database, draft.id);
    expect(services.documents.listPaths()).toEqual([earlier.filePath, filePath]);
});

test('an invalid result is not stored', async () => {
    const evaluation = { ...draft.evaluation, status: 'invalid' };

    await expect(saveAssessment(services, { ...draft, evaluation })).rejects.toThrow('invalid');
});
