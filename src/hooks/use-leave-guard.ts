import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDiscardChanges } from './ask-confirmation';
import { useServices } from './use-services';

/**
 * Asks `confirmLeave` before the screen is left by button, gesture or Android back. Returns a
 * function that disables the guard, for navigation that follows a save or a delete.
 */
export function useLeaveGuard(isActive: boolean, confirmLeave: () => Promise<boolean>) {
    const navigation = useNavigation();
    const isDisabledRef = useRef(false);
    const isAskingRef = useRef(false);

    usePreventRemove(isActive, async ({ data }) => {
        if (isDisabledRef.current) {
            navigation.dispatch(data.action);
        } else if (!isAskingRef.current) {
            isAskingRef.current = true;
            const shouldLeave = await confirmLeave();
            isAskingRef.current = false;
            if (shouldLeave) {
                navigation.dispatch(data.action);
            }
        }
    });

    return function disableGuard() {
        isDisabledRef.current = true;
    };
}

/** The leave guard of a form: typed text is not lost without a question. */
export function useUnsavedChangesGuard(isDirty: boolean) {
    const { dialogs } = useServices();
    return useLeaveGuard(isDirty, () => confirmDiscardChanges(dialogs));
}
