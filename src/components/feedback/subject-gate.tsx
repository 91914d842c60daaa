import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { SubjectRecord } from '@/crud/subject-record';
import { useSubjectRecord } from '@/hooks/use-records';

import { QueryGate } from './query-gate';

/** Loads the subject that the route names. */
export function SubjectGate({ children }: { children: (record: SubjectRecord) => ReactNode }) {
    const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
    return <QueryGate query={useSubjectRecord(subjectId)}>{children}</QueryGate>;
}
