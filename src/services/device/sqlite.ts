import { openDatabaseAsync } from 'expo-sqlite';

import { createEagerStatement } from '../eager-statement';
import type { SqliteConnection } from '../types';

const DATABASE_NAME = 'plumbline.db';

/**
 * Opens the database. Each execution runs to its end and finalizes its statement: expo-sqlite steps
 * only once until rows are read, and an unfinished statement keeps its lock and delays the commit.
 */
export async function openSqliteConnection(): Promise<SqliteConnection> {
    const database = await openDatabaseAsync(DATABASE_NAME);

    return {
        prepareSync: (sql) =>
            createEagerStatement((params, rowFormat) => {
                const statement = database.prepareSync(sql);
                try {
                    const result =
                        rowFormat === 'array'
                            ? statement.executeForRawResultSync(params)
                            : statement.executeSync(params);
                    const { changes, lastInsertRowId } = result;
                    return { changes, lastInsertRowId, rows: result.getAllSync() };
                } finally {
                    statement.finalizeSync();
                }
            }),
    };
}
