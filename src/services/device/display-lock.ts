import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { DisplayLock } from '../types';
import { runDetached } from './run-detached';

export function createDisplayLock(): DisplayLock {
    let acquisitionCount = 0;

    return {
        acquire() {
            // With a tag per holder, a late release cannot end the next test's lock.
            acquisitionCount += 1;
            const tag = `display-lock-${acquisitionCount}`;
            runDetached(() => activateKeepAwakeAsync(tag));
            // Never unlocked: the app is portrait-only, and `unlockAsync` would allow landscape.
            runDetached(() => lockAsync(OrientationLock.PORTRAIT_UP));
            return () => runDetached(() => deactivateKeepAwake(tag));
        },
    };
}
