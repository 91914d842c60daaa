import { findAssessment } from '@/crud/assessments';
import { clearPendingDeletion, listPendingDeletions } from '@/crud/pending-file-deletions';
import { vacuumDatabase } from '@/db/database';
import type { AppServices } from '@/db/database';
import { removeTemporaryCopies } from '@/export/storage';

import { TEMPORARY_DIRECTORY } from './atomic-write';
import { listDrafts, removeDraft } from './drafts';

/**
 * Recorded like a path in `pending_file_deletions` while the database has to be rewritten. The
 * paths themselves cannot serve: they hold subject codes, so they must go before the rewrite.
 */
export const VACUUM_MARKER = ':vacuum';

/** Runs a clean-up step whose failure loses nothing, because the next start-up repeats it. */
export async function attemptCleanup(cleanUp: () => Promise<void> | void): Promise<void> {
    try {
        await cleanUp();
    } catch (error) {
        console.warn('Clean-up failed and will be repeated at the next start-up.', error);
    }
}

/** Removes a path that is recorded in `pending_file_deletions`, then its record. */
export async function removePendingPath({ database, documents }: AppServices, path: string) {
    await documents.remove(path);
    clearPendingDeletion(database, path);
}

/** Finishes a deletion: the files, the copies made for export, and stale bytes in the database. */
export async function removeDeletedData(services: AppServices, paths: string[]): Promise<void> {
    const { database, documents, cache } = services;
    const filePaths = paths.filter((path) => path !== VACUUM_MARKER);
    for (const path of filePaths) {
        await documents.remove(path);
    }
    await removeTemporaryCopies(cache);
    database.transaction((transaction) =>
        filePaths.forEach((path) => clearPendingDeletion(transaction, path)),
    );
    if (paths.includes(VACUUM_MARKER)) {
        vacuumDatabase(database);
        clearPendingDeletion(database, VACUUM_MARKER);
    }
}

/**
 * Completes or reverts whatever a killed process left half done. It removes only files that the
 * app itself marked, so a lost or damaged database never causes a recording to be removed.
 */
export async function recoverStorage(services: AppServices): Promise<void> {
    const { database, documents } = services;
    await attemptCleanup(() => documents.remove(TEMPORARY_DIRECTORY));
    await attemptCleanup(() => removeDeletedData(services, listPendingDeletions(database)));
    for (const draft of listDrafts(documents)) {
        if (findAssessment(database, draft.id)) {
            await attemptCleanup(() => removeDraft(documents, draft));
        }
    }
}
