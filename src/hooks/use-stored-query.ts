import { useQuery } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/db/database';

import { useServices } from './use-services';

const STORED_DATA_KEY = 'stored';

/** Reads from the phone's storage, and reads again after every `useAction`. */
export function useStoredQuery<Data>(
    key: unknown[],
    read: (services: AppServices) => Data | Promise<Data>,
) {
    const services = useServices();
    return useQuery<Data>({ queryKey: [STORED_DATA_KEY, ...key], queryFn: () => read(services) });
}

export function invalidateStoredQueries(queryClient: QueryClient): void {
    void queryClient.invalidateQueries({ queryKey: [STORED_DATA_KEY] });
}
