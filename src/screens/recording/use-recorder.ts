import { useEffect, useState } from 'react';

import { getModule } from '@/analysis/modules';
import { readSetting } from '@/crud/settings';
import type { AppServices } from '@/db/database';
import { useServices } from '@/hooks/use-services';
import { Recorder } from '@/recording/recorder';
import type { RecorderEnding } from '@/recording/recorder';
import { IDLE_RECORDING_STATE, useRecordingStore } from '@/stores/recording';
import type { RecordingRequest } from '@/stores/recording';

const { setState } = useRecordingStore;

function createRecorder(
    services: AppServices,
    request: RecordingRequest,
    onEnd: (ending: RecorderEnding) => void,
) {
    const { recording: protocol } = getModule(request.moduleId);
    if (!protocol) {
        throw new Error(`Module ${request.moduleId} has no recording protocol.`);
    }
    const isSoundEnabled = readSetting(services.keyValueStore, 'isSoundEnabled');
    return new Recorder(
        services,
        { protocol, params: request.params, isSoundEnabled },
        {
            onCountdown: (countdownS) =>
                setState({ ...IDLE_RECORDING_STATE, request, phase: 'countdown', countdownS }),
            onTick: (elapsedS) => setState({ phase: 'recording', elapsedS }),
            onSamples: (samples) => setState({ samples }),
            onLiveValues: (liveValues) => setState({ liveValues }),
            onEnd: (ending) => {
                setState({ phase: 'ended' });
                onEnd(ending);
            },
        },
    );
}

/** Runs one test for as long as the component is mounted, publishing its state to the store. */
export function useRecorder(
    request: RecordingRequest,
    onEnd: (ending: RecorderEnding) => void,
): Recorder {
    const services = useServices();
    const [recorder] = useState(() => createRecorder(services, request, onEnd));
    useEffect(() => {
        recorder.start();
        return () => recorder.cancel();
    }, [recorder]);
    return recorder;
}
