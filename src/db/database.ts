import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { Services, SqliteConnection } from '@/services/types';

import bundledMigrations from '../../drizzle/migrations';

/** The database or a transaction. Transaction callbacks must be synchronous. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** The device services together with the migrated database. */
export type AppServices = Services & { database: Database };

/** Sets the pragmas and applies pending migrations in one transaction. */
export async function openDatabase(
    sqlite: SqliteConnection,
    migrations = bundledMigrations,
): Promise<Database> {
    const database = drizzle(sqlite as SQLiteDatabase, { casing: 'snake_case' });
    database.run(sql`PRAGMA foreign_keys = ON`);
    database.run(sql`PRAGMA secure_delete = ON`);
    // VACUUM builds its copy in the temporary store. Memory keeps patient data out of further files.
    database.run(sql`PRAGMA temp_store = MEMORY`);
    await migrate(database, migrations);
    return database;
}

/** Rewrites the file. `secure_delete` misses the copies of rows that page splits leave behind. */
export function vacuumDatabase(database: Database): void {
    database.run(sql`VACUUM`);
}
