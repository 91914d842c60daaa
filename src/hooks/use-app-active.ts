import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onActive` each time the app returns to the foreground. */
export function useAppActive(onActive: () => void): void {
    const handleActive = useEffectEvent(onActive);
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') {
                handleActive();
            }
        });
        return () => subscription.remove();
    }, []);
}
