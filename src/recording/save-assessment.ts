import dayjs from 'dayjs';

import { runInSlices } from '@/analysis/computation';
import { DATE_FORMAT } from '@/analysis/history/overall-risk';
import { getModule } from '@/analysis/modules';
import { roundToDecimals } from '@/analysis/risk';
import { insertAnswers } from '@/crud/abc-answers';
import { insertAssessment, isFileNameUsed } from '@/crud/assessments';
import type { NewAssessment } from '@/crud/assessments';
import { clearPendingDeletion, insertPendingDeletion } from '@/crud/pending-file-deletions';
import { findSubject } from '@/crud/subjects';
import type { AppServices } from '@/db/database';
import { findUnusedFileName, proposeFileName } from '@/export/file-name';

import { formatAssessmentCsv } from './assessment-csv';
import { writeFileAtomically } from './atomic-write';
import { removeDraft } from './drafts';
import type { EvaluatedDraft } from './evaluate-draft';
import { attemptCleanup, removePendingPath } from './file-cleanup';

function buildAssessment(draft: EvaluatedDraft, fileName: string, filePath: string): NewAssessment {
    const { id, subjectId, moduleId, startedAt, sequenceId, thresholds } = draft;
    const { params, startS, endS, endReason } = draft.capture;
    const { status, ...evaluation } = draft.evaluation;
    return {
        ...{ id, subjectId, moduleId, startedAt, sequenceId, thresholds, params, endReason },
        ...evaluation,
        status: status === 'valid' ? 'saved' : 'failed',
        methodVersion: getModule(moduleId).methodVersion,
        durationS: roundToDecimals(endS - startS, 3),
        fileName,
        filePath,
        note: '',
    };
}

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
    const fileName = findUnusedFileName(
        requestedFileName ?? proposeFileName(subject.code, draft.moduleId, draft.startedAt),
        (name) => isFileNameUsed(database, name) || documents.getSize(getPath(name)) !== null,
    );
    const filePath = getPath(fileName);

    insertPendingDeletion(database, filePath);
    try {
        await writeFileAtomically(documents, filePath, text);
        database.transaction((transaction) => {
            insertAssessment(transaction, buildAssessment(draft, fileName, filePath));
            insertAnswers(transaction, draft.id, draft.capture.answers);
            clearPendingDeletion(transaction, filePath);
        });
    } catch (error) {
        await attemptCleanup(() => removePendingPath(services, filePath));
        throw error;
    }
    await attemptCleanup(() => removeDraft(documents, draft));
}
