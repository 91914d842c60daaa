import { OVERALL_LEVELS } from '@/analysis/history/overall-risk';
import type { OverallLevel } from '@/analysis/history/overall-risk';
import type { Settings } from '@/crud/settings';
import type { SubjectListItem } from '@/crud/subject-summaries';
import { getCodeKey } from '@/crud/subjects';

type SubjectOrder = Settings['subjectOrder'];

const PADDED_NUMBER_LENGTH = 12;

function getLastActivity(subject: SubjectListItem): string {
    return subject.lastAssessedAt ?? subject.createdAt;
}

/** Text keys, because `Intl.Collator` is too slow on Hermes for thousands of subjects. */
const SORT_KEYS: Record<SubjectOrder, (subject: SubjectListItem) => string> = {
    lastAssessed: getLastActivity,
    // Padding the numbers puts S-2 before S-10, and decomposing puts Å with A.
    code: ({ codeKey }) =>
        codeKey
            .normalize('NFD')
            .replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
    risk: (subject) => OVERALL_LEVELS.indexOf(subject.overallLevel) + getLastActivity(subject),
};

/** Codes ascend; dates and risk descend. A subject without a test counts from the day it was added. */
export function sortSubjects(subjects: SubjectListItem[], order: SubjectOrder): SubjectListItem[] {
    const sign = order === 'code' ? 1 : -1;
    return subjects
        .map((subject) => ({ subject, key: SORT_KEYS[order](subject) }))
        .sort(
            (first, second) =>
                sign * (Number(first.key > second.key) - Number(first.key < second.key)),
        )
        .map(({ subject }) => subject);
}

export function filterSubjects(
    subjects: SubjectListItem[],
    search: string,
    level: OverallLevel | 'all',
) {
    const searchKey = getCodeKey(search);
    return subjects.filter(
        ({ codeKey, overallLevel }) =>
            codeKey.includes(searchKey) && (level === 'all' || overallLevel === level),
    );
}
