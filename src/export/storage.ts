import type { FileStore } from '@/services/types';

import { ExportFailure } from './export-failure';

/** Directory of the cache store that holds the copies handed to other apps. */
export const EXPORT_CACHE_DIRECTORY = 'exports';

/** expo-print renders here first, and leaves the report behind if the process dies. */
const PRINT_CACHE_DIRECTORY = 'Print';

export async function removeTemporaryCopies(cache: FileStore): Promise<void> {
    await cache.remove(EXPORT_CACHE_DIRECTORY);
    await cache.remove(PRINT_CACHE_DIRECTORY);
}

/** Left free for the database journal and the operating system. */
const RESERVED_BYTES = 1_000_000;

/** The platforms report a full disk without an error code, so it is inferred from the free space. */
export function hasFreeSpace(store: FileStore, byteCount = 0): boolean {
    return store.getFreeBytes() >= byteCount + RESERVED_BYTES;
}

/** On a full disk a write can leave a shorter file without an error. */
export function assertFileSize(store: FileStore, path: string, expectedBytes: number | null): void {
    if (store.getSize(path) !== expectedBytes) {
        throw new ExportFailure({ reason: 'storageFull' });
    }
}
