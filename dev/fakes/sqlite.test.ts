import { eq, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase } from 'expo-sqlite';

import { openFakeSqlite } from './sqlite';

const items = sqliteTable('items', { id: integer().primaryKey(), name: text() });

async function openDatabase(bytes?: Uint8Array) {
    const connection = await openFakeSqlite(bytes);
    const db = drizzle(connection as unknown as SQLiteDatabase, { schema: { items } });
    db.run(sql`create table if not exists items (id integer primary key, name text)`);
    return { connection, db };
}

test('reports the changed row count and the inserted id', async () => {
    const { db } = await openDatabase();

    const result = db
        .insert(items)
        .values([{ name: 'a' }, { name: 'b' }])
        .run();

    expect(result).toEqual({ changes: 2, lastInsertRowId: 2 });
});

test('maps the rows of a relational query', async () => {
    const { db } = await openDatabase();
    db.insert(items).values({ id: 7, name: null }).run();

    expect(db.query.items.findFirst({ where: eq(items.id, 7) }).sync()).toEqual({
        id: 7,
        name: null,
    });
});

test('rolls back a transaction that throws', async () => {
    const { db } = await openDatabase();

    expect(() =>
        db.transaction((transaction) => {
            transaction.insert(items).values({ id: 1 }).run();
            transaction.insert(items).values({ id: 1 }).run();
        }),
    ).toThrow('UNIQUE');
    expect(db.select().from(items).all()).toEqual([]);
});

test('reopens from exported bytes', async () => {
    const { connection, db } = await openDatabase();
    db.insert(items).values({ name: 'a' }).run();

    const reopened = await openDatabase(connection.exportBytes());

    expect(reopened.db.select().from(items).all()).toEqual([{ id: 1, name: 'a' }]);
});

test.each(['foreign_keys', 'secure_delete'])('keeps %s on after an export', async (name) => {
    const { connection, db } = await openDatabase();
    db.run(sql.raw(`pragma ${name} = on`));

    connection.exportBytes();

    expect(db.get(sql.raw(`pragma ${name}`))).toEqual({ [name]: 1 });
});
