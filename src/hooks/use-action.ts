import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import type { AppServices } from '@/db/database';
import { hasFreeSpace } from '@/export/storage';
import { t } from '@/locale';
import { StorageFullError } from '@/recording/atomic-write';

import { useServices } from './use-services';
import { invalidateStoredQueries } from './use-stored-query';

interface ActionOptions<Result> {
    onSuccess?: (result: Result) => void;
    onError?: () => void;
    /** The action leaves the screen, so after one success a further tap does nothing. */
    isFinal?: boolean;
    /** The caller shows `errorMessage` itself; otherwise a dialog does. */
    showsOwnError?: boolean;
}

/** Writes to the phone's storage. A second tap while it runs is ignored, and a failure is shown. */
export function useAction<Input = void, Result = void>(
    write: (services: AppServices, input: Input) => Result | Promise<Result>,
    { onSuccess, onError, isFinal = false, showsOwnError = false }: ActionOptions<Result> = {},
) {
    const services = useServices();
    const queryClient = useQueryClient();
    const isLockedRef = useRef(false);

    const describeError = (error: Error) =>
        error instanceof StorageFullError || !hasFreeSpace(services.documents)
            ? t('errors.write.storageFull')
            : t('errors.write.other');

    const mutation = useMutation({
        mutationFn: async (input: Input) => write(services, input),
        onSuccess: (result) => onSuccess?.(result),
        onError: (error) => {
            onError?.();
            if (!showsOwnError) {
                void services.dialogs.showDialog({
                    title: t('errors.write.title'),
                    message: describeError(error),
                    actions: [{ id: 'ok', label: t('common.ok') }],
                });
            }
        },
        onSettled: (_result, error) => {
            isLockedRef.current = isFinal && !error;
            invalidateStoredQueries(queryClient);
        },
    });

    return {
        run(input: Input) {
            if (!isLockedRef.current) {
                isLockedRef.current = true;
                mutation.mutate(input);
            }
        },
        isRunning: mutation.isPending,
        result: mutation.data,
        errorMessage: mutation.error && describeError(mutation.error),
    };
}
