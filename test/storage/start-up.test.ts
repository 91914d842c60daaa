import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import { getModule } from '@/analysis/modules';
import { findAssessment, listAssessmentFiles } from '@/crud/assessments';
import { getThresholds } from '@/crud/risk-thresholds';
import { findSubjectRecord } from '@/crud/subject-record';
import { listSubjects } from '@/crud/subject-summaries';
import { countPendingUploads } from '@/crud/uploads';
import { openDatabase } from '@/db/database';
import { listUnsavedDrafts, readDraft } from '@/recording/drafts';
import { openStorage } from '@/recording/open-storage';

import { restartStorage } from './app-storage';
import { getStoredEvaluation, reanalyzeCsv } from './saved-file';
import { FakeFileStore } from '../../dev/fakes/file-store';
import { createFakeServices } from '../../dev/fakes/services';
import { openFakeSqlite } from '../../dev/fakes/sqlite';
import bundled from '../../drizzle/migrations';

const RELEASE_DIRECTORY = path.join(__dirname, '../fixtures/release-1');
const readFixture = (name) => new Uint8Array(readFileSync(path.join(RELEASE_DIRECTORY, name)));
const CSV_PATHS = readdirSync(RELEASE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.csv'))
    .map((name) => name.replaceAll(path.sep, '/'))
    .sort();

/** The documents of the release, with its database or with `databaseBytes`. */
async function loadRelease(databaseBytes = readFixture('plumbline.db')) {
    return createFakeServices({
        sqlite: await openFakeSqlite(databaseBytes),
        documents: new FakeFileStore(CSV_PATHS.map((name) => [name, readFixture(name)])),
    });
}

function listAssessments({ database }) {
    return listAssessmentFiles(database).map(({ id }) => findAssessment(database, id));
}

/** Equal up to the last digits, which differ between processors. */
function roundNumbers(value) {
    return JSON.parse(JSON.stringify(value), (_, item) =>
        typeof item === 'number' ? Number(item.toPrecision(9)) : item,
    );
}

describe('the storage of release 1', () => {
    let services;
    beforeAll(async () => {
        services = await openStorage(await loadRelease());
    });

    test('opens with its subject, fall, thresholds and queued upload', () => {
        const { database } = services;

        expect(findSubjectRecord(database, listSubjects(database)[0].id)).toMatchObject({
            subject: { code: 'S-001', birthYear: 1948 },
            falls: [{ date: '2026-02-01' }],
        });
        expect(getThresholds(database, getModule('tug'), 'default').highRiskLimit).toBe(13.5);
        expect(countPendingUploads(database)).toBe(1);
    });

    test('offers its draft', async () => {
        const draft = await readDraft(services.documents, listUnsavedDrafts(services)[0]);

        expect(draft).toMatchObject({ moduleId: 'walking', capture: { endS: 2 } });
    });

    test.each(['abc', 'walking', 'postural', 'dynamic', 'tug', 'chairStand'])(
        'gives the stored result from its %s CSV',
        async (moduleId) => {
            const assessment = listAssessments(services).find(
                (other) => other.moduleId === moduleId,
            );

            const evaluation = reanalyzeCsv(await services.documents.readText(assessment.filePath));

            expect(roundNumbers(evaluation)).toEqual(roundNumbers(getStoredEvaluation(assessment)));
        },
    );
});

test('the migration from 0000 keeps subjects, results and files', async () => {
    const release = await openStorage(await loadRelease());
    const services = await loadRelease(new Uint8Array());
    const journal = { entries: bundled.journal.entries.slice(0, 1) };
    const database = await openDatabase(services.sqlite, { ...bundled, journal });
    for (const table of ['subjects', 'assessments', 'subject_summaries']) {
        const columns = database
            .all(sql.raw(`pragma table_info(${table})`))
            .map(({ name }) => name);
        for (const row of release.database.values(sql.raw(`select ${columns} from ${table}`))) {
            database.run(sql`insert into ${sql.identifier(table)} values ${row}`);
        }
    }

    const migrated = await restartStorage(services);

    expect(listSubjects(migrated.database)).toEqual(listSubjects(release.database));
    expect(listAssessments(migrated)).toEqual(
        listAssessments(release).map((row) => ({ ...row, note: '' })),
    );
    expect(migrated.documents.listPaths()).toEqual(CSV_PATHS);
});

test('a migration that fails half-way changes nothing', async () => {
    const services = await loadRelease();
    const { entries } = bundled.journal;
    const broken = {
        journal: { entries: [...entries, { idx: 99, when: entries.at(-1).when + 1 }] },
        migrations: {
            ...bundled.migrations,
            m0099: 'DELETE FROM subjects;--> statement-breakpoint oops',
        },
    };

    await expect(openDatabase(services.sqlite, broken)).rejects.toThrow('oops');

    expect(listAssessments(await restartStorage(services))).toHaveLength(6);
});

test('a damaged database fails the start-up and changes no file', async () => {
    const bytes = readFixture('plumbline.db').fill(7, 0, 100);
    const services = await loadRelease(bytes);
    services.documents.onChange = jest.fn();

    await expect(openStorage(services)).rejects.toThrow();

    expect(services.documents.onChange).not.toHaveBeenCalled();
});

test('a lost database removes no recording or draft', async () => {
    const services = await openStorage(await loadRelease(new Uint8Array()));

    expect(services.documents.listPaths()).toEqual(CSV_PATHS);
});
