import type { HistoryEntry } from '@/analysis/history/entry';
import type { Database } from '@/db/database';

import { listHistory } from './assessments';
import { listFalls } from './falls';
import type { Fall } from './falls';
import { findSubject } from './subjects';
import type { Subject } from './subjects';

/** All that the detail screen, the progress screen and the report show. Lists are newest first. */
export interface SubjectRecord {
    subject: Subject;
    history: HistoryEntry[];
    falls: Fall[];
}

export function findSubjectRecord(database: Database, subjectId: string): SubjectRecord | null {
    const subject = findSubject(database, subjectId);
    return (
        subject && {
            subject,
            history: listHistory(database, subjectId),
            falls: listFalls(database, subjectId),
        }
    );
}
