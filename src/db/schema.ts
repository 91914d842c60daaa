import { sql } from 'drizzle-orm';
import {
    index,
    integer,
    primaryKey,
    real,
    sqliteTable,
    text,
    uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { Sex } from '@/analysis/history/norms';
import type { OverallLevel } from '@/analysis/history/overall-risk';
import type { EndReason } from '@/analysis/module';
import type { ModuleId } from '@/analysis/modules';
import type { FailureReason } from '@/analysis/outcome';
import type { RiskLevel } from '@/analysis/risk';

export const subjects = sqliteTable('subjects', {
    id: text().primaryKey(),
    code: text().notNull(),
    /** `code` folded for uniqueness and search; SQLite folds ASCII letters only. */
    codeKey: text().notNull().unique(),
    birthYear: integer(),
    sex: text().$type<Sex>(),
    heightCm: real(),
    notes: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
});

const referenceSubject = () => text().references(() => subjects.id, { onDelete: 'cascade' });

export const assessments = sqliteTable(
    'assessments',
    {
        id: text().primaryKey(),
        subjectId: referenceSubject().notNull(),
        moduleId: text('module').$type<ModuleId>().notNull(),
        methodVersion: integer().notNull(),
        startedAt: text().notNull(),
        durationS: real().notNull(),
        /** The states `recording`, `computing` and `discarded` exist only in memory. */
        status: text({ enum: ['saved', 'failed'] }).notNull(),
        endReason: text().$type<EndReason>().notNull(),
        failureReason: text().$type<FailureReason>(),
        fileName: text().notNull(),
        /** Relative to the documents directory, whose absolute path changes between iOS updates. */
        filePath: text().notNull(),
        riskScore: real(),
        riskLevel: text().$type<RiskLevel>(),
        params: text({ mode: 'json' }).notNull(),
        thresholds: text({ mode: 'json' }).notNull(),
        qualityFlags: text({ mode: 'json' }).notNull(),
        results: text({ mode: 'json' }).notNull(),
        note: text().notNull().default(''),
        /** Shared by the trials of one balance sequence. */
        sequenceId: text(),
    },
    (table) => [
        index('assessments_subject_started').on(table.subjectId, table.startedAt),
        uniqueIndex('assessments_file_name').on(sql`lower(${table.fileName})`),
    ],
);

const referenceAssessment = () => text().references(() => assessments.id, { onDelete: 'cascade' });

export const abcAnswers = sqliteTable(
    'abc_answers',
    {
        assessmentId: referenceAssessment().notNull(),
        itemIndex: integer().notNull(),
        value: integer(),
    },
    (table) => [primaryKey({ columns: [table.assessmentId, table.itemIndex] })],
);

/** Holds edited thresholds only. Below and above run in the direction of increasing risk. */
export const riskThresholds = sqliteTable(
    'risk_thresholds',
    {
        moduleId: text('module').$type<ModuleId>().notNull(),
        metric: text().notNull(),
        variant: text().notNull(),
        lowRiskLimit: real('low_below').notNull(),
        highRiskLimit: real('high_above').notNull(),
        updatedAt: text().notNull(),
    },
    (table) => [primaryKey({ columns: [table.moduleId, table.variant] })],
);

/** An index over `assessments` for the subjects list, rewritten in the same transactions. */
export const subjectSummaries = sqliteTable('subject_summaries', {
    subjectId: referenceSubject().primaryKey(),
    lastAssessedAt: text(),
    testLevel: text().$type<OverallLevel>().notNull(),
});

/** Paths in the documents directory that no row owns. Start-up removes any that remain. */
export const pendingFileDeletions = sqliteTable('pending_file_deletions', {
    path: text().primaryKey(),
});

const EXPORT_STATUSES = ['pending', 'done', 'failed', 'cancelled'] as const;

export const exportRecords = sqliteTable(
    'export_records',
    {
        id: text().primaryKey(),
        /** Null for a study export. */
        subjectId: referenceSubject(),
        content: text({ enum: ['recordings', 'report', 'study'] }).notNull(),
        destination: text({ enum: ['email', 'files', 'cloud'] }).notNull(),
        status: text({ enum: EXPORT_STATUSES }).notNull(),
        error: text({ mode: 'json' }),
        createdAt: text().notNull(),
        assessmentIds: text({ mode: 'json' }).notNull(),
    },
    (table) => [index('export_records_subject').on(table.subjectId)],
);

/** The cloud queue: one row per file of a cloud export. */
export const uploads = sqliteTable(
    'uploads',
    {
        id: integer().primaryKey({ autoIncrement: true }),
        exportId: text()
            .notNull()
            .references(() => exportRecords.id, { onDelete: 'cascade' }),
        assessmentId: referenceAssessment().notNull(),
        status: text({ enum: EXPORT_STATUSES }).notNull(),
        attemptCount: integer().notNull().default(0),
        /** The endpoint of the latest attempt. */
        endpointUrl: text(),
    },
    (table) => [
        index('uploads_export').on(table.exportId),
        index('uploads_assessment').on(table.assessmentId),
        index('uploads_status').on(table.status, table.attemptCount),
    ],
);

export const falls = sqliteTable(
    'falls',
    {
        id: text().primaryKey(),
        subjectId: referenceSubject().notNull(),
        /** A calendar date, yyyy-MM-dd. */
        date: text().notNull(),
        isInjurious: integer({ mode: 'boolean' }).notNull(),
        note: text().notNull(),
    },
    (table) => [index('falls_subject_date').on(table.subjectId, table.date)],
);
