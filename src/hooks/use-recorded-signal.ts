import { useQuery } from '@tanstack/react-query';

import type { AssessmentFile } from '@/crud/assessments';
import { loadSignal } from '@/export/load-signal';

import { useServices } from './use-services';

/** A stored file never changes, so the signal is read once and dropped with its last observer. */
export function useRecordedSignal({ id, filePath }: AssessmentFile) {
    const { documents } = useServices();
    return useQuery({
        queryKey: ['signal', id],
        queryFn: ({ signal }) => loadSignal(documents, filePath, signal),
        structuralSharing: false,
        gcTime: 0,
    });
}
