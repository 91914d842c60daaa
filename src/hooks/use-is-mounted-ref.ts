import { useLayoutEffect, useRef } from 'react';

/** For library callbacks that can arrive after the component has unmounted. */
export function useIsMountedRef() {
    const isMountedRef = useRef(false);
    useLayoutEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);
    return isMountedRef;
}
