import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ExportDestination } from '@/crud/export-records';
import { findSubjectRecord } from '@/crud/subject-record';
import { enqueueUploads } from '@/crud/uploads';
import type { AppServices } from '@/db/database';
import { formatPlainSummary } from '@/export/report/plain-summary';
import { shareExport } from '@/export/share-export';
import type { ShareOutcome, ShareRequest } from '@/export/share-export';
import { useAction } from '@/hooks/use-action';
import { startUploads } from '@/hooks/use-upload-queue';
import { createId } from '@/services/ids';

export interface ExportRequest extends Omit<ShareRequest, 'destination'> {
    destination: ExportDestination | 'clipboard';
}

export type ExportOutcome =
    ShareOutcome | { result: 'copied' } | { result: 'queued'; exportId: string };

/** Runs one export, with its progress and a way to cancel it. */
export function useExport() {
    const queryClient = useQueryClient();
    const [progress, setProgress] = useState(0);
    const controllerRef = useRef<AbortController>(null);
    const cancelExport = () => controllerRef.current?.abort();
    useEffect(() => cancelExport, []);

    async function runExport(
        services: AppServices,
        { destination, ...request }: ExportRequest,
    ): Promise<ExportOutcome> {
        if (destination === 'email' || destination === 'files') {
            controllerRef.current = new AbortController();
            const { signal } = controllerRef.current;
            return shareExport(
                services,
                { ...request, destination },
                { signal, onProgress: setProgress },
            );
        }

        const record = findSubjectRecord(services.database, request.subjectId ?? '');
        if (!record) {
            throw new Error(
                `Destination ${destination} needs a subject; got ${request.subjectId}.`,
            );
        }
        if (destination === 'clipboard') {
            await services.sharing.copyText(formatPlainSummary(services.database, record));
            return { result: 'copied' };
        }
        const exportId = createId();
        enqueueUploads(services.database, {
            id: exportId,
            subjectId: record.subject.id,
            assessmentIds: request.assessmentIds,
        });
        startUploads(queryClient);
        return { result: 'queued', exportId };
    }

    return { ...useAction(runExport, { isFinal: true }), progress, cancelExport };
}
