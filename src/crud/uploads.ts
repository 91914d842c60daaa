import { and, count, eq, inArray, ne, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { assessments, uploads } from '@/db/schema';

import { getExportedAssessmentIds, insertExportRecord, updateExportRecord } from './export-records';
import type { ExportError, ExportStatus } from './export-records';

export interface PendingUpload {
    id: number;
    exportId: string;
    assessmentId: string;
    fileName: string;
    filePath: string;
}

export interface UploadAttempt {
    status: Exclude<ExportStatus, 'cancelled'>;
    error: ExportError | null;
}

/** An export takes the first of these statuses that any of its files has, and otherwise is done. */
const STATUS_PRECEDENCE: ExportStatus[] = ['pending', 'failed', 'cancelled'];

const isUndelivered = ne(uploads.status, 'done');

/**
 * Derives a cloud export's status from its upload rows. A delivered file's row goes with its
 * assessment but its id stays in the record, so the log still shows that it was sent.
 */
function refreshCloudExport(database: Database, exportId: string): void {
    const rows = database
        .select({ status: uploads.status })
        .from(uploads)
        .where(eq(uploads.exportId, exportId))
        .all();
    const status =
        STATUS_PRECEDENCE.find((candidate) => rows.some((row) => row.status === candidate)) ??
        (getExportedAssessmentIds(database, exportId).length > 0 ? 'done' : 'cancelled');
    updateExportRecord(database, exportId, {
        status,
        ...((status === 'done' || status === 'cancelled') && { error: null }),
    });
}

export function enqueueUploads(
    database: Database,
    { id, subjectId, assessmentIds }: { id: string; subjectId: string; assessmentIds: string[] },
): void {
    database.transaction((transaction) => {
        insertExportRecord(transaction, {
            id,
            subjectId,
            assessmentIds,
            content: 'recordings',
            destination: 'cloud',
            status: 'pending',
            error: null,
        });
        for (const assessmentId of assessmentIds) {
            transaction
                .insert(uploads)
                .values({ exportId: id, assessmentId, status: 'pending' })
                .run();
        }
    });
}

/** The pending file with the fewest attempts, so that one failing file cannot block the others. */
export function findNextUpload(database: Database): PendingUpload | undefined {
    const { id, exportId, assessmentId } = uploads;
    const { fileName, filePath } = assessments;
    return database
        .select({ id, exportId, assessmentId, fileName, filePath })
        .from(uploads)
        .innerJoin(assessments, eq(assessments.id, assessmentId))
        .where(eq(uploads.status, 'pending'))
        .orderBy(uploads.attemptCount, id)
        .limit(1)
        .get();
}

export function countPendingUploads(database: Database): number {
    const [{ pendingCount }] = database
        .select({ pendingCount: count() })
        .from(uploads)
        .where(eq(uploads.status, 'pending'))
        .all();
    return pendingCount;
}

export function isDelivered(database: Database, assessmentId: string, endpointUrl: string) {
    return database
        .select({ status: uploads.status })
        .from(uploads)
        .where(and(eq(uploads.assessmentId, assessmentId), eq(uploads.endpointUrl, endpointUrl)))
        .all()
        .some(({ status }) => status === 'done');
}

function hasFailedUpload(database: Database, exportId: string): boolean {
    const condition = and(eq(uploads.exportId, exportId), eq(uploads.status, 'failed'));
    return database.select({ id: uploads.id }).from(uploads).where(condition).get() !== undefined;
}

/**
 * A retryable attempt leaves the status alone, because the export may have been cancelled
 * meanwhile, and does not replace the error of a file that failed for good.
 */
export function recordUploadAttempt(
    database: Database,
    { id, exportId }: PendingUpload,
    endpointUrl: string,
    { status, error }: UploadAttempt,
): void {
    database.transaction((transaction) => {
        transaction
            .update(uploads)
            .set({
                endpointUrl,
                attemptCount: sql`${uploads.attemptCount} + 1`,
                ...(status !== 'pending' && { status }),
            })
            .where(eq(uploads.id, id))
            .run();
        if (error && (status === 'failed' || !hasFailedUpload(transaction, exportId))) {
            updateExportRecord(transaction, exportId, { error });
        }
        refreshCloudExport(transaction, exportId);
    });
}

/** Retries (`pending`) or cancels every file of an export that has not been delivered. */
export function setUndeliveredStatus(
    database: Database,
    exportId: string,
    status: 'pending' | 'cancelled',
): void {
    database.transaction((transaction) => {
        transaction
            .update(uploads)
            .set({ status, attemptCount: 0 })
            .where(and(eq(uploads.exportId, exportId), isUndelivered))
            .run();
        updateExportRecord(transaction, exportId, { error: null });
        refreshCloudExport(transaction, exportId);
    });
}

export function isAwaitingUpload(database: Database, assessmentId: string): boolean {
    const condition = and(
        eq(uploads.assessmentId, assessmentId),
        inArray(uploads.status, ['pending', 'failed']),
    );
    return database.select({ id: uploads.id }).from(uploads).where(condition).get() !== undefined;
}

/** Takes a file out of every export that has not delivered it. Call inside a transaction. */
export function removeUndeliveredUploads(transaction: Database, assessmentId: string): void {
    const condition = and(eq(uploads.assessmentId, assessmentId), isUndelivered);
    const rows = transaction
        .select({ exportId: uploads.exportId })
        .from(uploads)
        .where(condition)
        .all();
    transaction.delete(uploads).where(condition).run();
    for (const { exportId } of rows) {
        const assessmentIds = getExportedAssessmentIds(transaction, exportId).filter(
            (id) => id !== assessmentId,
        );
        updateExportRecord(transaction, exportId, { assessmentIds });
        refreshCloudExport(transaction, exportId);
    }
}
