import type { SQLiteBindValue, SQLiteStatement } from 'expo-sqlite';
import initSqlJs from 'sql.js';
import type { Database, SqlJsConfig, SqlValue } from 'sql.js';

import { createEagerStatement } from '@/services/eager-statement';
import type { QueryResult, RowFormat } from '@/services/eager-statement';
import type { SqliteConnection } from '@/services/types';

/** Per-connection settings, which sql.js resets because it reopens the database to export it. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'recursive_triggers'];

const READ_QUERY_PATTERN = /^\s*select\b/i;

/** Real SQLite (sql.js) behind the calls that Drizzle's Expo driver makes. */
export class FakeSqliteConnection implements SqliteConnection {
    /** Called after every statement that may have changed the database. */
    onChange?: () => void;

    constructor(private readonly database: Database) {}

    prepareSync(sql: string): SQLiteStatement {
        return createEagerStatement((params, rowFormat) =>
            this.executeQuery(sql, params, rowFormat),
        );
    }

    /** Returns the database file. Must not be called inside a transaction. */
    exportBytes(): Uint8Array {
        const assignments = CONNECTION_PRAGMAS.map(
            (name) => `PRAGMA ${name} = ${this.queryNumber(`PRAGMA ${name}`)};`,
        );
        const bytes = this.database.export();
        this.database.exec(assignments.join(''));
        return bytes;
    }

    /** Releases the WebAssembly memory that holds the database. */
    close(): void {
        this.database.close();
    }

    private executeQuery(
        sql: string,
        params: SQLiteBindValue[],
        rowFormat: RowFormat,
    ): QueryResult {
        const rows: unknown[] = [];
        const statement = this.database.prepare(sql);
        try {
            statement.bind(params.map(convertBindValue));
            while (statement.step()) {
                rows.push(rowFormat === 'array' ? statement.get() : statement.getAsObject());
            }
        } finally {
            statement.free();
        }

        const isRead = READ_QUERY_PATTERN.test(sql);
        const result = {
            changes: this.database.getRowsModified(),
            lastInsertRowId: isRead ? 0 : this.queryNumber('SELECT last_insert_rowid()'),
            rows,
        };
        if (!isRead) {
            this.onChange?.();
        }
        return result;
    }

    private queryNumber(sql: string): number {
        return Number(this.database.exec(sql)[0].values[0][0]);
    }
}

function convertBindValue(value: SQLiteBindValue): SqlValue {
    if (value instanceof ArrayBuffer) {
        return new Uint8Array(value);
    }
    return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

/** Opens an empty database, or a copy of `bytes`. A browser passes `locateFile` in `config`. */
export async function openFakeSqlite(
    bytes?: Uint8Array,
    config?: SqlJsConfig,
): Promise<FakeSqliteConnection> {
    const sqlJs = await initSqlJs(config);
    return new FakeSqliteConnection(new sqlJs.Database(bytes?.slice()));
}
