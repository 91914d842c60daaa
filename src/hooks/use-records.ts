import { findAssessment } from '@/crud/assessments';
import { listExportRecords } from '@/crud/export-records';
import { findSubjectRecord } from '@/crud/subject-record';
import { isAwaitingUpload } from '@/crud/uploads';
import { listUnsavedDrafts } from '@/recording/drafts';

import { useStoredQuery } from './use-stored-query';

export function useSubjectRecord(subjectId: string) {
    return useStoredQuery(['subjectRecord', subjectId], ({ database }) =>
        findSubjectRecord(database, subjectId),
    );
}

/** An assessment together with the record of its subject. */
export function useAssessment(assessmentId: string) {
    return useStoredQuery(['assessment', assessmentId], ({ database }) => {
        const assessment = findAssessment(database, assessmentId);
        const record = assessment && findSubjectRecord(database, assessment.subjectId);
        return (
            assessment &&
            record && {
                assessment,
                record,
                hasUnsentUpload: isAwaitingUpload(database, assessmentId),
            }
        );
    });
}

export function useDrafts() {
    return useStoredQuery(['drafts'], listUnsavedDrafts);
}

export function useExportRecords() {
    return useStoredQuery(['exportRecords'], ({ database }) => listExportRecords(database));
}
