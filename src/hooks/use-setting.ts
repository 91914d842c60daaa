import { readSetting, writeSetting } from '@/crud/settings';
import type { Settings } from '@/crud/settings';

import { useAction } from './use-action';
import { useServices } from './use-services';
import { useStoredQuery } from './use-stored-query';

export function useSetting<Key extends keyof Settings>(key: Key) {
    const { keyValueStore } = useServices();
    const read = () => readSetting(keyValueStore, key);
    const { data = read() } = useStoredQuery(['setting', key], read);
    const write = useAction((_, value: Settings[Key]) => writeSetting(keyValueStore, key, value));
    return [data, write.run] as const;
}
