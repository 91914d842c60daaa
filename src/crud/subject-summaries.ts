import { count, eq, gte, sql } from 'drizzle-orm';

import type { HistoryEntry } from '@/analysis/history/entry';
import {
    applyFallsRule,
    computeTestLevel,
    getRecentPeriodStart,
} from '@/analysis/history/overall-risk';
import type { FallCounts, OverallLevel } from '@/analysis/history/overall-risk';
import type { Database } from '@/db/database';
import { falls, subjects, subjectSummaries } from '@/db/schema';

export interface SubjectListItem {
    id: string;
    code: string;
    codeKey: string;
    createdAt: string;
    lastAssessedAt: string | null;
    overallLevel: OverallLevel;
}

export function writeSubjectSummary(
    database: Database,
    subjectId: string,
    history: HistoryEntry[],
): void {
    const values = {
        lastAssessedAt: history[0]?.startedAt ?? null,
        testLevel: computeTestLevel(history),
    };
    database
        .insert(subjectSummaries)
        .values({ subjectId, ...values })
        .onConflictDoUpdate({ target: subjectSummaries.subjectId, set: values })
        .run();
}

function countRecentFallsBySubject(database: Database, now: Date): Map<string, FallCounts> {
    const rows = database
        .select({
            subjectId: falls.subjectId,
            fallCount: count(),
            injuriousCount: sql<number>`sum(${falls.isInjurious})`,
        })
        .from(falls)
        .where(gte(falls.date, getRecentPeriodStart(now)))
        .groupBy(falls.subjectId)
        .all();
    return new Map(rows.map((row) => [row.subjectId, row]));
}

/** Every subject, in no particular order. The falls rule depends on `now`, so it is applied here. */
export function listSubjects(database: Database, now = new Date()): SubjectListItem[] {
    const fallCounts = countRecentFallsBySubject(database, now);
    // Raw values, because Drizzle's mapping of rows to objects takes a third of the time.
    const rows = database
        .select({
            id: subjects.id,
            code: subjects.code,
            codeKey: subjects.codeKey,
            createdAt: subjects.createdAt,
            lastAssessedAt: subjectSummaries.lastAssessedAt,
            testLevel: subjectSummaries.testLevel,
        })
        .from(subjects)
        .leftJoin(subjectSummaries, eq(subjectSummaries.subjectId, subjects.id))
        .values() as [string, string, string, string, string | null, OverallLevel | null][];
    return rows.map(([id, code, codeKey, createdAt, lastAssessedAt, testLevel]) => ({
        id,
        code,
        codeKey,
        createdAt,
        lastAssessedAt,
        overallLevel: applyFallsRule(
            testLevel ?? 'notTested',
            fallCounts.get(id) ?? { fallCount: 0, injuriousCount: 0 },
        ),
    }));
}
