import { CancelledError } from '@/analysis/computation';
import type { SliceOptions } from '@/analysis/computation';
import { listAssessmentFiles } from '@/crud/assessments';
import { insertExportRecord } from '@/crud/export-records';
import type { ExportError, NewExportRecord } from '@/crud/export-records';
import { findSubjectRecord } from '@/crud/subject-record';
import type { AppServices } from '@/db/database';
import { createId, createTemporaryName } from '@/services/ids';
import type { SharedFile } from '@/services/types';

import { measureFiles, writeArchive } from './archive';
import { ExportFailure } from './export-failure';
import { proposeFileName } from './file-name';
import { renderReport } from './report/render-report';
import { assertFileSize, EXPORT_CACHE_DIRECTORY, hasFreeSpace } from './storage';

export interface ShareRequest extends Pick<
    NewExportRecord,
    'subjectId' | 'content' | 'assessmentIds'
> {
    destination: 'email' | 'files';
}

export interface ShareOutcome {
    /** `shared` means only that the share sheet opened; the platforms report nothing more. */
    result: 'shared' | 'saved' | 'cancelled' | 'failed';
    /** The cause of a failure, or the files that a completed export had to leave out. */
    error: ExportError | null;
}

interface PreparedFile extends SharedFile {
    warning?: ExportError;
}

const MAX_NAMED_FILE_COUNT = 3;

function describeMissingFiles(fileNames: string[]): ExportError {
    const names = fileNames.slice(0, MAX_NAMED_FILE_COUNT).map((name) => `${name}.csv`);
    const suffix = fileNames.length > names.length ? ` (+${fileNames.length - names.length})` : '';
    return { reason: 'missingFile', detail: names.join(', ') + suffix };
}

async function prepareFile(
    services: AppServices,
    { subjectId, content, assessmentIds, destination }: ShareRequest,
    directory: string,
    options: SliceOptions,
): Promise<PreparedFile> {
    const { database, documents, cache, sharing } = services;
    const record = subjectId === null ? null : findSubjectRecord(database, subjectId);
    const baseName = proposeFileName(record?.subject.code ?? 'plumbline', content, new Date());

    if (content === 'report' && record) {
        const cachePath = `${directory}/${baseName}.pdf`;
        await sharing.printToFile(await renderReport(services, record), cachePath);
        return { cachePath, mimeType: 'application/pdf' };
    }

    const selectedIds = new Set(assessmentIds);
    const selectedFiles = listAssessmentFiles(database, subjectId ?? undefined)
        .filter(({ id }) => selectedIds.has(id))
        .reverse();
    const files = await measureFiles(services, selectedFiles, options.signal);
    const missingNames = files.flatMap((file) => (file.sizeBytes === null ? [file.fileName] : []));
    if (missingNames.length === files.length) {
        throw new ExportFailure(describeMissingFiles(missingNames));
    }

    if (content === 'recordings' && files.length === 1) {
        const cachePath = `${directory}/${files[0].fileName}.csv`;
        await cache.writeText(cachePath, await documents.readText(files[0].filePath));
        assertFileSize(cache, cachePath, files[0].sizeBytes);
        return { cachePath, mimeType: 'text/csv' };
    }

    const cachePath = `${directory}/${baseName}.zip`;
    const isCompressed = destination === 'email';
    await writeArchive(services, files, cachePath, { ...options, isCompressed });
    const warning = missingNames.length > 0 ? describeMissingFiles(missingNames) : undefined;
    return { cachePath, mimeType: 'application/zip', warning };
}

async function shareFile(
    services: AppServices,
    request: ShareRequest,
    options: SliceOptions,
): Promise<ShareOutcome> {
    const { cache, sharing } = services;
    // The receiving app may read the copy later, so it stays until the next start-up or deletion.
    const directory = `${EXPORT_CACHE_DIRECTORY}/${createTemporaryName()}`;
    try {
        const { warning = null, ...file } = await prepareFile(
            services,
            request,
            directory,
            options,
        );
        if (request.destination === 'files') {
            return { result: await sharing.saveFile(file), error: warning };
        }
        await sharing.shareFile(file);
        return { result: 'shared', error: warning };
    } catch (error) {
        const reason = hasFreeSpace(cache) ? 'notShared' : 'storageFull';
        await cache.remove(directory);
        if (error instanceof CancelledError) {
            return { result: 'cancelled', error: null };
        }
        return {
            result: 'failed',
            error: error instanceof ExportFailure ? error.exportError : { reason },
        };
    }
}

const STATUS_BY_RESULT = {
    shared: 'done',
    saved: 'done',
    cancelled: 'cancelled',
    failed: 'failed',
} as const;

/** Builds the CSV, ZIP or PDF, hands it to e-mail or the Files app, and records the outcome. */
export async function shareExport(
    services: AppServices,
    request: ShareRequest,
    options: SliceOptions = {},
): Promise<ShareOutcome> {
    const outcome = await shareFile(services, request, options);
    const { result, error } = outcome;
    try {
        insertExportRecord(services.database, {
            ...request,
            id: createId(),
            status: STATUS_BY_RESULT[result],
            // A study export outlives its subjects, so its record must name none of their files.
            error: request.subjectId === null && error ? { reason: error.reason } : error,
        });
    } catch (cause) {
        // On a full disk the operator still has to learn the outcome.
        console.warn('The export record was not stored.', cause);
    }
    return outcome;
}
