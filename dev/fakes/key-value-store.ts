import type { KeyValueStore, SecretStore } from '@/services/types';

/** Strings in memory, for settings and for secrets. */
export class FakeKeyValueStore implements KeyValueStore, SecretStore {
    /** Called after a value is set, or with null after it is deleted. */
    onChange?: (key: string, value: string | null) => void;

    readonly values: Map<string, string>;

    constructor(entries: Iterable<[string, string]> = []) {
        this.values = new Map(entries);
    }

    getString(key: string): string | undefined {
        return this.values.get(key);
    }

    set(key: string, value: string | null): void {
        if (value === null) {
            this.values.delete(key);
        } else {
            this.values.set(key, value);
        }
        this.onChange?.(key, value);
    }

    async getSecret(key: string): Promise<string | null> {
        return this.getString(key) ?? null;
    }

    async setSecret(key: string, value: string | null): Promise<void> {
        this.set(key, value);
    }
}
