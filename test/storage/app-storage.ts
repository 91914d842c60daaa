import { walkingModule } from '@/analysis/modules/walking';
import { findAssessment } from '@/crud/assessments';
import type { Assessment } from '@/crud/assessments';
import { upsertSubject } from '@/crud/subjects';
import type { SubjectFields } from '@/crud/subjects';
import type { AppServices } from '@/db/database';
import { writeDraft } from '@/recording/drafts';
import { evaluateDraft } from '@/recording/evaluate-draft';
import type { EvaluatedDraft } from '@/recording/evaluate-draft';
import { openStorage } from '@/recording/open-storage';
import { createId } from '@/services/ids';

import { createAbcTest } from '../../dev/demo/generated-tests';
import { recordTest } from '../../dev/demo/record-test';
import type { GeneratedTest } from '../../dev/demo/record-test';
import { FakeFileStore } from '../../dev/fakes/file-store';
import type { FileBytes } from '../../dev/fakes/file-store';
import { FakeKeyValueStore } from '../../dev/fakes/key-value-store';
import { createFakeServices } from '../../dev/fakes/services';
import type { FakeServices } from '../../dev/fakes/services';
import { openFakeSqlite } from '../../dev/fakes/sqlite';
import { createCapture } from '../../dev/signals/capture';
import { generateWalk } from '../../dev/signals/walking';

export type TestStorage = FakeServices & AppServices;

/** The storage of a fresh install. */
export async function createStorage(): Promise<TestStorage> {
    return openStorage(await createFakeServices());
}

export function readAllFiles(store: FakeFileStore): Promise<[string, FileBytes][]> {
    return Promise.all(store.listPaths().map(async (path) => [path, await store.readBytes(path)]));
}

/** A new process on a copy of what `services` has on disk. An open transaction is rolled back. */
async function copyServices(services: FakeServices): Promise<FakeServices> {
    const copy = await createFakeServices({
        sqlite: await openFakeSqlite(services.sqlite.exportBytes()),
        documents: new FakeFileStore(await readAllFiles(services.documents)),
        keyValueStore: new FakeKeyValueStore(services.keyValueStore.values),
        secretStore: new FakeKeyValueStore(services.secretStore.values),
    });
    for (const [path, bytes] of await readAllFiles(services.cache)) {
        const writer = copy.cache.openWriter(path);
        writer.write(bytes);
        writer.close();
    }
    copy.network.handleRequest = services.network.handleRequest;
    return copy;
}

export async function restartStorage(services: FakeServices): Promise<TestStorage> {
    return openStorage(await copyServices(services));
}

export function addSubject(
    { database }: AppServices,
    code = 'S-001',
    fields: Partial<SubjectFields> = {},
    subjectId = createId(),
): string {
    const emptyFields = { birthYear: null, sex: null, heightCm: null, notes: '' };
    upsertSubject(database, subjectId, { ...emptyFields, code, ...fields });
    return subjectId;
}

/** Saves a generated test through the app's own code; a questionnaire by default. */
export async function addAssessment(
    services: AppServices,
    subjectId: string,
    test: GeneratedTest = createAbcTest(50),
): Promise<Assessment> {
    return findAssessment(services.database, await recordTest(services, subjectId, test))!;
}

/** A 5 s walk that is in its draft file and analysed, as when the Save sheet opens. */
export async function addDraft(services: AppServices, subjectId: string): Promise<EvaluatedDraft> {
    const { samples } = generateWalk({ durationS: 5, sampleRateHz: 50 });
    const draft = {
        id: createId(),
        subjectId,
        moduleId: walkingModule.id,
        startedAt: new Date().toISOString(),
        sequenceId: null,
        capture: createCapture(walkingModule, { samples, endReason: 'operator' }),
    };
    await writeDraft(services.documents, draft);
    return evaluateDraft(services.database, draft);
}
