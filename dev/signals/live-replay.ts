import type { AssessmentModule, LiveUpdate, ModuleParams, ModuleResults } from '@/analysis/module';
import { sliceSamples } from '@/analysis/samples';
import type { SampleTable } from '@/analysis/samples';

interface LiveReplay<Live> {
    updates: (LiveUpdate<Live> & { timeS: number })[];
    /** The samples that the monitor had when it completed; null when it never did. */
    completedSamples: SampleTable | null;
}

/** Feeds a recording to a module's live monitor at its live interval, until it completes. */
export function replayLiveMonitor<Params extends ModuleParams, Results extends ModuleResults, Live>(
    { id, recording, paramsSchema }: AssessmentModule<Params, Results, Live>,
    samples: SampleTable,
): LiveReplay<Live> {
    if (!recording?.createLiveMonitor) {
        throw new Error(`Module ${id} declares no live monitor.`);
    }
    const monitor = recording.createLiveMonitor(paramsSchema.parse({}));
    const updates: LiveReplay<Live>['updates'] = [];
    let rowCount = 0;
    while (rowCount < samples.t.length) {
        const timeS = ((updates.length + 1) * recording.liveIntervalMs) / 1000;
        while (rowCount < samples.t.length && !(samples.t[rowCount] > timeS)) {
            rowCount += 1;
        }
        const receivedSamples = sliceSamples(samples, 0, rowCount);
        const update = monitor(receivedSamples);
        updates.push({ ...update, timeS });
        if (update.isComplete) {
            return { updates, completedSamples: receivedSamples };
        }
    }
    return { updates, completedSamples: null };
}
