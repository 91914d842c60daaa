import { router } from 'expo-router';

export function goHome(): void {
    router.dismissTo('/');
}

/** A screen that a link opened has nothing under it, so it returns to the subjects list. */
export function goBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace('/');
    }
}

/** The path of a subject, or of a page under it such as `('falls', fallId)`. */
export function getSubjectPath(subjectId: string, ...segments: string[]): string {
    return ['/subjects', subjectId, ...segments].join('/');
}

export function getResultPath(assessmentId: string): string {
    return `/results/${assessmentId}`;
}
