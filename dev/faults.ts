import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { SampleTable } from '@/analysis/samples';
import type { MotionAccess } from '@/services/types';

export interface Faults {
    motionAccess: MotionAccess;
    isSensorStalled: boolean;
    isDiskFull: boolean;
    isOffline: boolean;
    /**
     * The signal that the next subscription replays. Null selects the real sensors on a phone, and a
     * motionless upright phone everywhere else.
     */
    replaySamples: SampleTable | null;
}

export type FaultStore = StoreApi<Faults>;

/** Creates a store with every fault switched off. */
export function createFaultStore(): FaultStore {
    return createStore<Faults>(() => ({
        motionAccess: 'granted',
        isSensorStalled: false,
        isDiskFull: false,
        isOffline: false,
        replaySamples: null,
    }));
}
