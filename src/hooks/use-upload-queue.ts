import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import {
    getRetryDelayMs,
    runUploadQueue,
    syncPendingUploadFlag,
} from '@/export/cloud/upload-queue';
import { isTestRunning, useRecordingStore } from '@/stores/recording';

import { useAppActive } from './use-app-active';
import { useServices } from './use-services';
import { invalidateStoredQueries, useStoredQuery } from './use-stored-query';

const QUEUE_QUERY_KEY = ['uploadQueue'];

/** Starts a run now. A run that is under way is left alone, and picks up new files itself. */
export function startUploads(queryClient: QueryClient): void {
    void queryClient.refetchQueries({ queryKey: QUEUE_QUERY_KEY }, { cancelRefetch: false });
}

export function usePendingUploadCount(): number {
    return useStoredQuery(['pendingUploadCount'], syncPendingUploadFlag).data ?? 0;
}

/**
 * Drives the upload queue: at launch, after a test, on reconnect, on return to the foreground and
 * with backoff. react-query never runs one query twice at once, so files go one at a time.
 */
export function useUploadQueue(): void {
    const services = useServices();
    const queryClient = useQueryClient();
    const hasPendingUploads = usePendingUploadCount() > 0;
    const isPaused = useRecordingStore(isTestRunning);
    const failureCountRef = useRef(0);

    useQuery({
        queryKey: QUEUE_QUERY_KEY,
        enabled: hasPendingUploads && !isPaused,
        staleTime: 0,
        refetchInterval: ({ state }) => getRetryDelayMs(state.data?.failureCount ?? 0),
        queryFn: async () => {
            await runUploadQueue(services, {
                isPaused: () => isTestRunning(useRecordingStore.getState()),
                onAttempt: ({ status }) => {
                    failureCountRef.current =
                        status === 'pending' ? failureCountRef.current + 1 : 0;
                    invalidateStoredQueries(queryClient);
                },
            });
            return { failureCount: failureCountRef.current };
        },
    });

    useAppActive(() => startUploads(queryClient));
    useEffect(
        () =>
            services.network.subscribe((isConnected) => {
                if (isConnected) {
                    failureCountRef.current = 0;
                    startUploads(queryClient);
                }
            }),
        [queryClient, services],
    );
}
