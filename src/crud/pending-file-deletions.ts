import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { pendingFileDeletions } from '@/db/schema';

export function insertPendingDeletion(database: Database, path: string): void {
    database.insert(pendingFileDeletions).values({ path }).onConflictDoNothing().run();
}

export function clearPendingDeletion(database: Database, path: string): void {
    database.delete(pendingFileDeletions).where(eq(pendingFileDeletions.path, path)).run();
}

export function listPendingDeletions(database: Database): string[] {
    return database
        .select()
        .from(pendingFileDeletions)
        .all()
        .map(({ path }) => path);
}
