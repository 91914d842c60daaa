import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

import { openSqliteConnection } from './sqlite';

const createResult = (rows: unknown[]) => ({
    changes: 2,
    lastInsertRowId: 9,
    getAllSync: jest.fn(() => rows),
});

const mockStatement = {
    executeSync: jest.fn(() => createResult([{ code: 'S-001' }, { code: 'S-002' }])),
    executeForRawResultSync: jest.fn(() => createResult([['S-001']])),
    finalizeSync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({
    openDatabaseAsync: async () => ({ prepareSync: () => mockStatement }),
}));

const openDatabase = async () => drizzle((await openSqliteConnection()) as SQLiteDatabase);

beforeEach(() => jest.clearAllMocks());

test('binds parameters and returns rows as objects', async () => {
    const db = await openDatabase();

    expect(db.get(sql`select code from subjects limit ${2}`)).toEqual({ code: 'S-001' });
    expect(mockStatement.executeSync).toHaveBeenCalledWith([2]);
});

test('returns rows as arrays', async () => {
    expect((await openDatabase()).values(sql`select code from subjects`)).toEqual([['S-001']]);
});

test('reports the changes of a write', async () => {
    const result = (await openDatabase()).run(sql`delete from subjects`);

    expect(result).toEqual({ changes: 2, lastInsertRowId: 9 });
});

test('finalizes a statement whose rows Drizzle does not read', async () => {
    (await openDatabase()).run(sql`pragma secure_delete = on`);

    expect(mockStatement.finalizeSync).toHaveBeenCalledTimes(1);
});

test('finalizes a statement that fails', async () => {
    const db = await openDatabase();
    mockStatement.executeSync.mockImplementationOnce(() => {
        throw new Error('database or disk is full');
    });

    expect(() => db.run(sql`delete from subjects`)).toThrow();
    expect(mockStatement.finalizeSync).toHaveBeenCalledTimes(1);
});
