import { desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/db/database';
import { exportRecords, subjects, uploads } from '@/db/schema';

const exportErrorSchema = z.object({
    reason: z.enum([
        'missingFile',
        'storageFull',
        'tooLarge',
        'notShared',
        'noEndpoint',
        'network',
        'timeout',
        'serverError',
        'redirect',
        'refused',
    ]),
    /** The file name, or the status and shortened text of the server's response. */
    detail: z.string().optional(),
});

export type ExportError = z.infer<typeof exportErrorSchema>;

type ExportRow = typeof exportRecords.$inferSelect;
export type ExportStatus = ExportRow['status'];
export type ExportDestination = ExportRow['destination'];

export interface NewExportRecord extends Omit<ExportRow, 'createdAt'> {
    assessmentIds: string[];
    error: ExportError | null;
}

export interface ExportListItem extends Omit<ExportRow, 'assessmentIds'> {
    subjectCode: string | null;
    error: ExportError | null;
    fileCount: number;
    uploadedCount: number;
}

export function insertExportRecord(database: Database, record: NewExportRecord): void {
    database
        .insert(exportRecords)
        .values({ ...record, createdAt: new Date().toISOString() })
        .run();
}

export function updateExportRecord(
    database: Database,
    exportId: string,
    values: Partial<Pick<NewExportRecord, 'status' | 'error' | 'assessmentIds'>>,
): void {
    database.update(exportRecords).set(values).where(eq(exportRecords.id, exportId)).run();
}

export function getExportedAssessmentIds(database: Database, exportId: string): string[] {
    const row = database.select().from(exportRecords).where(eq(exportRecords.id, exportId)).get();
    return z.array(z.string()).parse(row?.assessmentIds ?? []);
}

/** Every export, newest first. */
export function listExportRecords(database: Database): ExportListItem[] {
    const { id, subjectId, content, destination, status, error, createdAt } = exportRecords;
    return database
        .select({
            ...{ id, subjectId, content, destination, status, error, createdAt },
            subjectCode: subjects.code,
            fileCount: sql<number>`json_array_length(${exportRecords.assessmentIds})`,
            undeliveredCount: sql<number>`(
                select count(*) from ${uploads} indexed by uploads_export
                where ${uploads.exportId} = ${id} and ${uploads.status} <> 'done'
            )`,
        })
        .from(exportRecords)
        .leftJoin(subjects, eq(subjects.id, subjectId))
        .orderBy(desc(sql`${exportRecords}.rowid`))
        .all()
        .map(({ undeliveredCount, ...row }) => ({
            ...row,
            uploadedCount: row.fileCount - undeliveredCount,
            error: exportErrorSchema.nullable().parse(row.error),
        }));
}
