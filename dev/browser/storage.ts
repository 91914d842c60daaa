import { Asset } from 'expo-asset';
import { clear, del, entries, set } from 'idb-keyval';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { FakeFileStore } from '../fakes/file-store';
import type { FileBytes } from '../fakes/file-store';
import { FakeKeyValueStore } from '../fakes/key-value-store';
import { openFakeSqlite } from '../fakes/sqlite';

/** Opens the fakes that hold data, and mirrors every change to IndexedDB under `<store>/<key>`. */
export async function openBrowserStorage() {
    const storedEntries = await entries<string, unknown>();
    let isCleared = false;

    function getEntries<Value>(storeName: string): [string, Value][] {
        return storedEntries
            .filter(([key]) => key.startsWith(`${storeName}/`))
            .map(([key, value]) => [key.slice(storeName.length + 1), value as Value]);
    }

    function createSaver(storeName: string) {
        return (key: string, value: unknown) => {
            if (!isCleared) {
                const storedKey = `${storeName}/${key}`;
                void (value === null ? del(storedKey) : set(storedKey, value));
            }
        };
    }

    const keyValueStore = new FakeKeyValueStore(getEntries<string>('settings'));
    keyValueStore.onChange = createSaver('settings');
    const secretStore = new FakeKeyValueStore(getEntries<string>('secrets'));
    secretStore.onChange = createSaver('secrets');
    const documents = new FakeFileStore(getEntries<FileBytes>('documents'));
    documents.onChange = createSaver('documents');

    const sqlite = await openFakeSqlite(getEntries<Uint8Array>('sqlite')[0]?.[1], {
        locateFile: () => Asset.fromModule(sqliteWasm).uri,
    });
    const saveDatabase = createSaver('sqlite');
    let exportTimer: ReturnType<typeof setTimeout> | undefined;
    // Transactions are synchronous, so a timer never fires inside one.
    sqlite.onChange = () => {
        clearTimeout(exportTimer);
        exportTimer = setTimeout(() => saveDatabase('main', sqlite.exportBytes()), 0);
    };

    async function clearStorage(): Promise<void> {
        isCleared = true;
        await clear();
    }

    return { stores: { sqlite, keyValueStore, secretStore, documents }, clearStorage };
}
