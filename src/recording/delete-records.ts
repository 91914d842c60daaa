import { deleteAssessmentRow, listAssessmentFiles } from '@/crud/assessments';
import type { Assessment } from '@/crud/assessments';
import { insertPendingDeletion } from '@/crud/pending-file-deletions';
import { deleteSubjectRow } from '@/crud/subjects';
import { removeUndeliveredUploads } from '@/crud/uploads';
import type { AppServices, Database } from '@/db/database';

import { getSubjectDraftDirectory } from './drafts';
import { attemptCleanup, removeDeletedData, VACUUM_MARKER } from './file-cleanup';

/** The rows go first, in one transaction that also marks the files, so no row outlives its file. */
async function deleteWithFiles(
    services: AppServices,
    paths: string[],
    deleteRows: (transaction: Database) => void,
): Promise<void> {
    services.database.transaction((transaction) => {
        paths.forEach((path) => insertPendingDeletion(transaction, path));
        deleteRows(transaction);
    });
    await attemptCleanup(() => removeDeletedData(services, paths));
}

export function deleteAssessment(services: AppServices, assessment: Assessment): Promise<void> {
    return deleteWithFiles(services, [assessment.filePath], (transaction) => {
        removeUndeliveredUploads(transaction, assessment.id);
        deleteAssessmentRow(transaction, assessment);
    });
}

export function deleteSubject(services: AppServices, subjectId: string): Promise<void> {
    const filePaths = listAssessmentFiles(services.database, subjectId).map(
        ({ filePath }) => filePath,
    );
    return deleteWithFiles(
        services,
        [...filePaths, getSubjectDraftDirectory(subjectId), VACUUM_MARKER],
        (transaction) => deleteSubjectRow(transaction, subjectId),
    );
}
