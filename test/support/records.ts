import type { SampleTable } from '@/analysis/samples';
import { findAssessment, listAssessmentFiles } from '@/crud/assessments';
import type { Assessment } from '@/crud/assessments';
import { upsertSubject } from '@/crud/subjects';
import type { SubjectFields } from '@/crud/subjects';
import { createId } from '@/services/ids';

import { launchApp, services } from './app';
import { getTimeDaysAgo, recordTest } from '../../dev/demo/record-test';
import type { GeneratedTest } from '../../dev/demo/record-test';

export const ENDPOINT_URL = 'https://clinic.test/upload';

export function addSubject(fields: Partial<SubjectFields> = {}): string {
    const subjectId = createId();
    const defaults = { code: 'S-001', birthYear: null, sex: null, heightCm: null, notes: '' };
    upsertSubject(services.database, subjectId, { ...defaults, ...fields });
    return subjectId;
}

export function addResult(subjectId: string, test: GeneratedTest, daysAgo = 1): Promise<string> {
    return recordTest(services, subjectId, { startedAt: getTimeDaysAgo(daysAgo), ...test });
}

/** A 5 m walk that the operator timed, which needs no signal. */
export function createTimedWalk(
    velocityMps: number,
    params: GeneratedTest['params'] = {},
): GeneratedTest {
    return {
        moduleId: 'walking',
        params: { phonePosition: 'operator', ...params },
        endS: 5 / velocityMps,
        endReason: 'operator',
    };
}

/** Launches the app on a page of a new subject, whose phone will sense `replaySamples`. */
export async function openNewSubject(
    page = '',
    replaySamples: SampleTable | null = null,
): Promise<void> {
    services.faults.setState({ replaySamples });
    await launchApp(`/subjects/${addSubject()}/${page}`);
}

/** Launches the app on the Result of a new subject's only test. */
export async function openResult(test: GeneratedTest = createTimedWalk(1)): Promise<void> {
    await launchApp(`/results/${await addResult(addSubject(), test)}`);
}

/** Every stored assessment, newest first. */
export function listAssessments(): Assessment[] {
    const { database } = services;
    return listAssessmentFiles(database).flatMap(({ id }) => findAssessment(database, id) ?? []);
}

export function readLatestCsv(): Promise<string> {
    return services.documents.readText(listAssessments()[0].filePath);
}

export function expectNothingStored(): void {
    expect(listAssessments()).toEqual([]);
    expect(services.documents.listPaths()).toEqual([]);
}
