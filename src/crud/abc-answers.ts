import { eq } from 'drizzle-orm';

import type { Answers } from '@/analysis/module';
import type { Database } from '@/db/database';
import { abcAnswers } from '@/db/schema';

export function insertAnswers(database: Database, assessmentId: string, answers: Answers): void {
    if (answers.length > 0) {
        const rows = answers.map((value, index) => ({ assessmentId, itemIndex: index + 1, value }));
        database.insert(abcAnswers).values(rows).run();
    }
}

export function listAnswers(database: Database, assessmentId: string): Answers {
    return database
        .select({ value: abcAnswers.value })
        .from(abcAnswers)
        .where(eq(abcAnswers.assessmentId, assessmentId))
        .orderBy(abcAnswers.itemIndex)
        .all()
        .map(({ value }) => value);
}
