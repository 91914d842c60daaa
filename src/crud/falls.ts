import { desc, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { falls } from '@/db/schema';

export type Fall = typeof falls.$inferSelect;

/** A subject's falls, newest first. */
export function listFalls(database: Database, subjectId: string): Fall[] {
    return database
        .select()
        .from(falls)
        .where(eq(falls.subjectId, subjectId))
        .orderBy(desc(falls.date))
        .all();
}

export function upsertFall(database: Database, fall: Fall): void {
    database.insert(falls).values(fall).onConflictDoUpdate({ target: falls.id, set: fall }).run();
}

export function deleteFall(database: Database, fallId: string): void {
    database.delete(falls).where(eq(falls.id, fallId)).run();
}
