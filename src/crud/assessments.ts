import { desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { HistoryEntry } from '@/analysis/history/entry';
import { getMetricValue } from '@/analysis/module';
import type { ModuleParams, ModuleResults } from '@/analysis/module';
import { getModule, MODULES } from '@/analysis/modules';
import { QUALITY_FLAGS } from '@/analysis/outcome';
import type { QualityFlag } from '@/analysis/outcome';
import { riskThresholdsSchema } from '@/analysis/risk';
import type { RiskThresholds } from '@/analysis/risk';
import type { Database } from '@/db/database';
import { assessments } from '@/db/schema';

import { writeSubjectSummary } from './subject-summaries';

type AssessmentRow = typeof assessments.$inferSelect;

export interface Assessment<Params = ModuleParams, Results = ModuleResults> extends AssessmentRow {
    params: Params;
    results: Results;
    thresholds: RiskThresholds;
    qualityFlags: QualityFlag[];
    primaryValue: number | null;
}

export type NewAssessment = Omit<Assessment, 'primaryValue'>;
export type AssessmentFile = Pick<Assessment, 'id' | 'fileName' | 'filePath'>;

const qualityFlagsSchema = z.array(z.enum(QUALITY_FLAGS));

/** Extracts the one number that lists need, so that the results never leave SQLite. */
const primaryValue = sql<number | null>`json_extract(
    ${assessments.results},
    case ${assessments.moduleId} ${sql.join(
        MODULES.map(({ id, primaryMetric }) => sql`when ${id} then ${`$.${primaryMetric.key}`} `),
    )} end
)`;

const NEWEST_FIRST = [desc(assessments.startedAt), desc(sql`${assessments}.rowid`)];

function parseRow(row: AssessmentRow): Assessment {
    const module = getModule(row.moduleId);
    const results = module.resultsSchema.parse(row.results);
    return {
        ...row,
        params: module.paramsSchema.parse(row.params),
        results,
        thresholds: riskThresholdsSchema.parse(row.thresholds),
        qualityFlags: qualityFlagsSchema.parse(row.qualityFlags),
        primaryValue: getMetricValue(results, module.primaryMetric),
    };
}

export function findAssessment(database: Database, assessmentId: string): Assessment | null {
    const row = database.select().from(assessments).where(eq(assessments.id, assessmentId)).get();
    return row ? parseRow(row) : null;
}

/** A subject's assessments, newest first. */
export function listHistory(database: Database, subjectId: string): HistoryEntry[] {
    const { id, moduleId, startedAt, durationS, endReason, failureReason } = assessments;
    const { params, riskLevel, sequenceId } = assessments;
    return database
        .select({
            ...{ id, moduleId, startedAt, durationS, endReason, failureReason },
            ...{ params, primaryValue, riskLevel, sequenceId },
        })
        .from(assessments)
        .where(eq(assessments.subjectId, subjectId))
        .orderBy(...NEWEST_FIRST)
        .all()
        .map((row) => ({ ...row, params: getModule(row.moduleId).paramsSchema.parse(row.params) }));
}

/** The files of one subject, or of all subjects when `subjectId` is omitted; newest first. */
export function listAssessmentFiles(database: Database, subjectId?: string): AssessmentFile[] {
    const { id, fileName, filePath } = assessments;
    return database
        .select({ id, fileName, filePath })
        .from(assessments)
        .where(subjectId === undefined ? undefined : eq(assessments.subjectId, subjectId))
        .orderBy(...NEWEST_FIRST)
        .all();
}

export function isFileNameUsed(database: Database, fileName: string): boolean {
    const condition = sql`lower(${assessments.fileName}) = lower(${fileName})`;
    const row = database.select({ id: assessments.id }).from(assessments).where(condition).get();
    return row !== undefined;
}

/** Call inside a transaction. */
export function insertAssessment(transaction: Database, assessment: NewAssessment): void {
    const { subjectId } = assessment;
    transaction.insert(assessments).values(assessment).run();
    writeSubjectSummary(transaction, subjectId, listHistory(transaction, subjectId));
}

/** Call inside a transaction. The file is the caller's concern. */
export function deleteAssessmentRow(transaction: Database, { id, subjectId }: Assessment): void {
    transaction.delete(assessments).where(eq(assessments.id, id)).run();
    writeSubjectSummary(transaction, subjectId, listHistory(transaction, subjectId));
}

export function updateAssessmentNote(database: Database, assessmentId: string, note: string): void {
    database.update(assessments).set({ note }).where(eq(assessments.id, assessmentId)).run();
}
