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
