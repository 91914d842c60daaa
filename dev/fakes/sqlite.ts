import type { SQLiteStatement } from 'expo-sqlite';
import initSqlJs from 'sql.js';
import type { Database, SqlJsConfig, SqlValue, Statement } from 'sql.js';

import type { SqliteConnection } from '@/services/types';

/** Per-connection settings, which sql.js resets because it reopens the database to export it. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'recursive_triggers'];

const READ_QUERY_PATTERN = /^\s*select\b/i;

type BindValue = SqlValue | boolean | undefined;

/** Real SQLite (sql.js) behind the calls that Drizzle's Expo driver makes. */
export class FakeSqliteConnection implements SqliteConnection {
    /** Called after every statement that may have changed the database. */
    onChange?: () => void;

    constructor(private readonly database: Database) {}

    /** Drizzle never finalizes a statement, so each execution compiles and frees its own. */
    prepareSync(sql: string): SQLiteStatement {
        const statement = {
            executeSync: (params: BindValue[]) =>
                this.executeQuery(sql, params, (row) => row.getAsObject()),
            executeForRawResultSync: (params: BindValue[]) =>
                this.executeQuery(sql, params, (row) => row.get()),
        };
        return statement as unknown as SQLiteStatement;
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

    private executeQuery<Row>(sql: string, params: BindValue[], readRow: (row: Statement) => Row) {
        const rows: Row[] = [];
        const statement = this.database.prepare(sql);
        try {
            statement.bind(params.map(convertBindValue));
            while (statement.step()) {
                rows.push(readRow(statement));
            }
        } finally {
            statement.free();
        }

        const isRead = READ_QUERY_PATTERN.test(sql);
        const result = {
            changes: this.database.getRowsModified(),
            lastInsertRowId: isRead ? 0 : this.queryNumber('SELECT last_insert_rowid()'),
            getAllSync: () => rows,
            getFirstSync: () => rows[0] ?? null,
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

function convertBindValue(value: BindValue): SqlValue {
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
