import type { FileStore } from '@/services/types';

/** The behaviour that the device's file store and its fake must share. */
export function testFileStoreContract(createStore: () => FileStore): void {
    let store: FileStore;

    beforeEach(async () => {
        store = createStore();
        await store.writeText('a/b/one.csv', 'm/s²');
    });

    test('reads back UTF-8 text from directories that it created', async () => {
        expect(await store.readText('a/b/one.csv')).toBe('m/s²');
    });

    test('reports the size in bytes, and null for a missing file', () => {
        expect([store.getSize('a/b/one.csv'), store.getSize('a/none.csv')]).toEqual([5, null]);
    });

    test('rejects reading a missing file', async () => {
        await expect(store.readBytes('none.csv')).rejects.toThrow();
    });

    test('replaces a longer file with chunks', async () => {
        const writer = store.openWriter('a/b/one.csv');
        writer.write(Uint8Array.of(1, 2));
        writer.write(Uint8Array.of(3));
        writer.close();

        expect([...(await store.readBytes('a/b/one.csv'))]).toEqual([1, 2, 3]);
    });

    test('moves a file into a new directory', async () => {
        await store.move('a/b/one.csv', 'c/d/two.csv');

        expect([store.getSize('a/b/one.csv'), store.getSize('c/d/two.csv')]).toEqual([null, 5]);
    });

    test('rejects a move onto an existing file and keeps that file', async () => {
        await store.writeText('two.csv', 'other');

        await expect(store.move('two.csv', 'a/b/one.csv')).rejects.toThrow();
        expect(await store.readText('a/b/one.csv')).toBe('m/s²');
    });

    test.each(['a/b/one.csv', 'a'])('removes %s', async (path) => {
        await store.remove(path);

        expect(store.getSize('a/b/one.csv')).toBeNull();
    });

    test('removes nothing for a missing path that prefixes a file name', async () => {
        await store.remove('a/b/one');

        expect(store.listNames('a/b')).toEqual(['one.csv']);
    });

    test('lists the direct children of a directory', async () => {
        await store.writeText('a/two.csv', '');

        expect(store.listNames('a').sort()).toEqual(['b', 'two.csv']);
    });

    test('lists nothing for a missing directory', () => {
        expect(store.listNames('none')).toEqual([]);
    });

    test('names and types a form part after its file', () => {
        const part = store.getFormPart('a/b/one.csv') as File;

        expect([part.name, part.type]).toEqual(['one.csv', 'text/csv']);
    });
}
