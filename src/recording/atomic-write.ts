import { createTemporaryName } from '@/services/ids';
import type { FileStore } from '@/services/types';

/** Directory of the documents store for files that are still being written. */
export const TEMPORARY_DIRECTORY = 'temporary';

export class StorageFullError extends Error {
    override name = 'StorageFullError';
}

/** Creates `path` whole or not at all: writes a temporary file, checks its size, then moves it. */
export async function writeFileAtomically(store: FileStore, path: string, text: string) {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${createTemporaryName()}`;
    const expectedSize = new TextEncoder().encode(text).length;
    try {
        await store.writeText(temporaryPath, text);
        const actualSize = store.getSize(temporaryPath);
        if (actualSize !== expectedSize) {
            throw new Error(`Wrote ${actualSize} of ${expectedSize} bytes to ${temporaryPath}.`);
        }
        await store.move(temporaryPath, path);
    } catch (error) {
        await store.remove(temporaryPath);
        throw error;
    }
}
