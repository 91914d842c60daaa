import { findCurrentEntries } from '@/analysis/history/overall-risk';
import { MODULES } from '@/analysis/modules';
import { findAssessment } from '@/crud/assessments';
import type { Assessment } from '@/crud/assessments';
import type { SubjectRecord } from '@/crud/subject-record';
import type { Database } from '@/db/database';

/** Per module, the result that counts toward the overall risk, or else its latest failed test. */
export function listLatestResults(database: Database, { history }: SubjectRecord): Assessment[] {
    const candidates = [...findCurrentEntries(history), ...history];
    return MODULES.flatMap(({ id }) => {
        const entry = candidates.find(({ moduleId }) => moduleId === id);
        return (entry && findAssessment(database, entry.id)) ?? [];
    });
}
