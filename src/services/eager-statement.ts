import type { SQLiteBindValue, SQLiteStatement } from 'expo-sqlite';

export type RowFormat = 'object' | 'array';

export interface QueryResult {
    changes: number;
    lastInsertRowId: number;
    rows: unknown[];
}

/**
 * The part of `SQLiteStatement` that Drizzle's Expo driver calls. The driver neither finalizes a
 * statement nor always reads it to the end, so `executeQuery` must do both on every execution.
 */
export function createEagerStatement(
    executeQuery: (params: SQLiteBindValue[], rowFormat: RowFormat) => QueryResult,
): SQLiteStatement {
    function createExecutor(rowFormat: RowFormat) {
        return (params: SQLiteBindValue[]) => {
            const { changes, lastInsertRowId, rows } = executeQuery(params, rowFormat);
            return {
                changes,
                lastInsertRowId,
                getAllSync: () => rows,
                getFirstSync: () => rows[0] ?? null,
            };
        };
    }

    const statement = {
        executeSync: createExecutor('object'),
        executeForRawResultSync: createExecutor('array'),
    };
    return statement as unknown as SQLiteStatement;
}
