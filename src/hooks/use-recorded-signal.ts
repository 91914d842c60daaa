import { useQuery } from '@tanstack/react-query';

import type { AssessmentFile } from '@/crud/assessments';
import { loadSignal } from '@/export/load-signal';
import type { FileStore } from '@/services/types';

import { useServices } from './use-services';

/** A stored file never changes, so the signal is read once and dropped with its last observer. */
export function createSignalQuery(documents: FileStore, { id, filePath }: AssessmentFile) {
    return {
        queryKey: ['signal', id],
        queryFn: ({ signal }: { signal: AbortSignal }) => loadSignal(documents, filePath, signal),
        structuralSharing: false,
        gcTime: 0,
    };
}

export function useRecordedSignal(file: AssessmentFile) {
    return useQuery(createSignalQuery(useServices().documents, file));
}
