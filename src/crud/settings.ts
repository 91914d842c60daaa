import { z } from 'zod';

import { SAMPLE_RATES_HZ } from '@/analysis/modules/params';
import type { KeyValueStore } from '@/services/types';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const SUBJECT_ORDERS = ['lastAssessed', 'code', 'risk'] as const;

const settingsSchema = z.object({
    sampleRateHz: z.literal(SAMPLE_RATES_HZ).catch(100),
    theme: z.enum(THEME_PREFERENCES).catch('system'),
    isSoundEnabled: z.boolean().catch(true),
    endpointUrl: z.string().catch(''),
    /** Derived from the `uploads` table. */
    hasPendingUploads: z.boolean().catch(false),
    subjectOrder: z.enum(SUBJECT_ORDERS).catch('lastAssessed'),
    /** The balance sequence that was last closed with its summary, and so is not continued. */
    finishedSequenceId: z.string().catch(''),
    /** The parameters of the latest test of each module, by module id. */
    lastParams: z.record(z.string(), z.unknown()).catch({}),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSetting<Key extends keyof Settings>(
    store: KeyValueStore,
    key: Key,
): Settings[Key] {
    return settingsSchema.shape[key].parse(
        JSON.parse(store.getString(key) ?? 'null'),
    ) as Settings[Key];
}

export function writeSetting<Key extends keyof Settings>(
    store: KeyValueStore,
    key: Key,
    value: Settings[Key],
): void {
    store.set(key, JSON.stringify(value));
}
