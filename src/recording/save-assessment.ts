import dayjs from 'dayjs';

import { runInSlices } from '@/analysis/computation';
import { DATE_FORMAT } from '@/analysis/history/overall-risk';
import { insertAnswers } from '@/crud/abc-answers';
import { insertAssessment, isFileNameUsed } from '@/crud/assessments';
import {
    clearPendingDeletion,
    insertPendingDeletion,
    listPendingDeletions,
} from '@/crud/pending-file-deletions';
import { findSubject } from '@/crud/subjects';
import type { AppServices } from '@/db/database';
import { findUnusedFileName, proposeFileName } from '@/export/file-name';
import { hasFreeSpace } from '@/export/storage';

import { formatAssessmentCsv } from './assessment-csv';
import { StorageFullError, writeFileAtomically } from './atomic-write';
import { buildAssessment } from './build-assessment';
import { removeDraft } from './drafts';
import type { EvaluatedDraft } from './evaluate-draft';
import { attemptCleanup, removePendingPath } from './file-cleanup';

/**
 * Stores the CSV and the row, both or neither, and then removes the draft. The path is marked for
 * deletion until the row is committed, so a process that dies in between leaves no orphan file.
 */
export async function saveAssessment(
    services: AppServices,
    draft: EvaluatedDraft,
    requestedFileName?: string,
): Promise<void> {
    const { database, documents, system } = services;
    const subject = findSubject(database, draft.subjectId);
    if (!subject || draft.evaluation.status === 'invalid') {
        throw new Error(`Draft ${draft.id} is invalid or its subject ${draft.subjectId} is gone.`);
    }
    const text = await runInSlices(formatAssessmentCsv(draft, subject.code, system));

    const directory = `recordings/${dayjs(draft.startedAt).format(DATE_FORMAT)}`;
    const getPath = (name: string) => `${directory}/${name}.csv`;
    // A pending path belongs to a save or a deletion in progress, which may still remove it.
    const pendingPaths = listPendingDeletions(database).map((path) => path.toLowerCase());
    const fileName = findUnusedFileName(
        requestedFileName ?? proposeFileName(subject.code, draft.moduleId, draft.startedAt),
        (name) =>
            isFileNameUsed(database, name) ||
            pendingPaths.includes(getPath(name).toLowerCase()) ||
            documents.getSize(getPath(name)) !== null,
    );
    const filePath = getPath(fileName);

    try {
        insertPendingDeletion(database, filePath);
        await writeFileAtomically(documents, filePath, text);
        database.transaction((transaction) => {
            insertAssessment(transaction, buildAssessment(draft, fileName, filePath));
            insertAnswers(transaction, draft.id, draft.capture.answers);
            clearPendingDeletion(transaction, filePath);
        });
    } catch (error) {
        await attemptCleanup(() => removePendingPath(services, filePath));
        throw hasFreeSpace(documents, text.length)
            ? error
            : new StorageFullError(`No space for ${text.length} bytes.`, { cause: error });
    }
    await attemptCleanup(() => removeDraft(documents, draft));
}
