import { getRandomValues, randomUUID } from 'expo-crypto';
import { customRandom } from 'nanoid';

/** The id of a database row. */
export function createId(): string {
    return randomUUID();
}

/** A short name for a temporary file or directory, unique on a case-insensitive file system. */
export const createTemporaryName = customRandom('0123456789abcdefghijklmnopqrstuv', 16, (size) =>
    getRandomValues(new Uint8Array(size)),
);
