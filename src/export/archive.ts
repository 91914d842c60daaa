import { runInSlices, throwIfCancelled, yieldToEventLoop } from '@/analysis/computation';
import type { SliceOptions } from '@/analysis/computation';
import { findAssessment } from '@/crud/assessments';
import type { AssessmentFile } from '@/crud/assessments';
import { findSubject } from '@/crud/subjects';
import type { AppServices, Database } from '@/db/database';

import { ExportFailure } from './export-failure';
import { assertFileSize, hasFreeSpace } from './storage';
import { formatSummaryHeader, formatSummaryRow } from './summary-table';
import { MAX_ZIP_CONTENT_BYTES, MAX_ZIP_FILE_COUNT, ZipWriter } from './zip-writer';

type ArchiveServices = Pick<AppServices, 'database' | 'documents' | 'cache'>;

/** `sizeBytes` is null when the file is missing. */
export type SizedFile = AssessmentFile & { sizeBytes: number | null };

interface ArchiveOptions extends SliceOptions {
    /** Deflating takes several times longer than storing, and pays only where size is limited. */
    isCompressed: boolean;
}

const FILES_PER_YIELD = 10;

/** Reads the size of each file, yielding to the event loop so that long lists do not block it. */
export function measureFiles(
    { documents }: Pick<AppServices, 'documents'>,
    files: AssessmentFile[],
    signal?: AbortSignal,
): Promise<SizedFile[]> {
    function* measure() {
        const sizedFiles: SizedFile[] = [];
        for (const file of files) {
            sizedFiles.push({ ...file, sizeBytes: documents.getSize(file.filePath) });
            yield sizedFiles.length / files.length;
        }
        return sizedFiles;
    }
    return runInSlices(measure(), { signal });
}

export function sumFileSizes(files: SizedFile[]): number {
    return files.reduce((total, file) => total + (file.sizeBytes ?? 0), 0);
}

function* encodeSummary(database: Database, files: SizedFile[]): Generator<Uint8Array> {
    const encoder = new TextEncoder();
    yield encoder.encode(formatSummaryHeader());
    for (const { id, filePath, sizeBytes } of files) {
        const assessment = findAssessment(database, id);
        const subject = assessment && findSubject(database, assessment.subjectId);
        if (subject) {
            const archivePath = sizeBytes === null ? null : filePath;
            yield encoder.encode(formatSummaryRow({ subject, assessment, archivePath }));
        }
    }
}

function assertCapacity({ cache }: ArchiveServices, files: SizedFile[]): void {
    const contentBytes = sumFileSizes(files);
    if (files.length > MAX_ZIP_FILE_COUNT || contentBytes > MAX_ZIP_CONTENT_BYTES) {
        throw new ExportFailure({ reason: 'tooLarge' });
    }
    if (!hasFreeSpace(cache, contentBytes)) {
        throw new ExportFailure({ reason: 'storageFull' });
    }
}

/**
 * Writes a ZIP to the cache: each CSV at its stored path, and `summary.csv` with a row for every
 * assessment, including those whose file is missing. One CSV is in memory at a time.
 */
export async function writeArchive(
    services: ArchiveServices,
    files: SizedFile[],
    cachePath: string,
    { isCompressed, onProgress, signal }: ArchiveOptions,
): Promise<void> {
    assertCapacity(services, files);
    const { database, documents, cache } = services;
    const writer = cache.openWriter(cachePath);
    const zip = new ZipWriter(writer, isCompressed);
    try {
        await runInSlices(zip.addEntry('summary.csv', encodeSummary(database, files)), { signal });
        for (const [index, { filePath, sizeBytes }] of files.entries()) {
            if (sizeBytes !== null) {
                const bytes = await documents.readBytes(filePath);
                await runInSlices(zip.addEntry(filePath, [bytes]), { signal });
            }
            onProgress?.((index + 1) / files.length);
            if (index % FILES_PER_YIELD === 0) {
                await yieldToEventLoop();
            }
        }
        throwIfCancelled(signal);
        zip.finish();
    } finally {
        writer.close();
    }
    assertFileSize(cache, cachePath, zip.sizeBytes);
}
