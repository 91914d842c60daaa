import type { ModuleId } from '@/analysis/modules';
import type { SampleTable } from '@/analysis/samples';
import { useRecordingStore } from '@/stores/recording';

import type { FaultStore } from '../faults';
import { generateStanding, generateTablePhone } from '../signals/standing';
import { generateChairStand, generateTug } from '../signals/transfers';
import { generateWalk } from '../signals/walking';

export const GENERATED_SIGNALS = {
    Walking: () => generateWalk({ durationS: 180 }).samples,
    Standing: () => generateStanding({ durationS: 120 }),
    'Timed Up and Go': () => generateTug().samples,
    'Chair stands': () => generateChairStand().samples,
    'Phone on a table': () => generateTablePhone({ durationS: 120 }),
} satisfies Record<string, () => SampleTable>;

const SIGNAL_BY_MODULE: Partial<Record<ModuleId, keyof typeof GENERATED_SIGNALS>> = {
    walking: 'Walking',
    dynamic: 'Walking',
    postural: 'Standing',
    tug: 'Timed Up and Go',
    chairStand: 'Chair stands',
};

/** Replays the signal that suits each test as it starts, until the returned function is called. */
export function matchSignalToTest(faults: FaultStore): () => void {
    faults.setState({ replaySamples: null });
    return useRecordingStore.subscribe(({ request }, previous) => {
        if (request !== previous.request) {
            const name = request && SIGNAL_BY_MODULE[request.moduleId];
            faults.setState({ replaySamples: name ? GENERATED_SIGNALS[name]() : null });
        }
    });
}
