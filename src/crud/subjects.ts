import { and, eq, ne } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { subjects } from '@/db/schema';

export type Subject = typeof subjects.$inferSelect;
export type SubjectFields = Pick<Subject, 'code' | 'birthYear' | 'sex' | 'heightCm' | 'notes'>;

/** Zero-width and direction marks, which come with pasted text. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060]/g;

/** Equal for codes that differ only in case, spacing, invisible characters or Unicode form. */
export function getCodeKey(code: string): string {
    const visible = code.normalize('NFKD').replace(INVISIBLE_CHARACTERS, '');
    return visible.trim().replace(/\s+/g, ' ').toLowerCase().toUpperCase().normalize('NFKC');
}

export function findSubject(database: Database, subjectId: string): Subject | null {
    return database.select().from(subjects).where(eq(subjects.id, subjectId)).get() ?? null;
}

export function isCodeUsed(database: Database, code: string, exceptSubjectId = ''): boolean {
    const condition = and(eq(subjects.codeKey, getCodeKey(code)), ne(subjects.id, exceptSubjectId));
    return database.select({ id: subjects.id }).from(subjects).where(condition).get() !== undefined;
}

/** Inserts the subject, or updates it if `subjectId` exists. */
export function upsertSubject(
    database: Database,
    subjectId: string,
    fields: SubjectFields,
    now = new Date(),
): void {
    const values = { ...fields, codeKey: getCodeKey(fields.code), updatedAt: now.toISOString() };
    database
        .insert(subjects)
        .values({ ...values, id: subjectId, createdAt: values.updatedAt })
        .onConflictDoUpdate({ target: subjects.id, set: values })
        .run();
}

/** Cascades to every row of the subject. Files are the caller's concern. */
export function deleteSubjectRow(database: Database, subjectId: string): void {
    database.delete(subjects).where(eq(subjects.id, subjectId)).run();
}
