import { create } from 'zustand';

import type { ModuleId } from '@/analysis/modules';
import { createSampleTable } from '@/analysis/samples';
import type { SampleTable } from '@/analysis/samples';
import { COUNTDOWN_S } from '@/recording/recorder';
import type { RecorderParams } from '@/recording/recorder';

export interface RecordingRequest {
    subjectId: string;
    subjectCode: string;
    moduleId: ModuleId;
    params: RecorderParams;
    /** Set for a trial of a balance sequence, which is saved without the Save sheet. */
    sequenceId: string | null;
}

interface RecordingState {
    /** The test that the recording screen runs; null when that screen is closed. */
    request: RecordingRequest | null;
    phase: 'idle' | 'countdown' | 'recording' | 'ended';
    countdownS: number;
    elapsedS: number;
    /** Replaced a few times a second, never per sample. */
    samples: SampleTable;
    liveValues: unknown;
}

export const IDLE_RECORDING_STATE: RecordingState = {
    request: null,
    phase: 'idle',
    countdownS: COUNTDOWN_S,
    elapsedS: 0,
    samples: createSampleTable(0),
    liveValues: null,
};

export const useRecordingStore = create<RecordingState>(() => IDLE_RECORDING_STATE);

export function isTestRunning({ phase }: RecordingState): boolean {
    return phase === 'countdown' || phase === 'recording';
}

/** Reserves the recording screen. False while it is taken, so a double tap starts one test. */
export function requestRecording(request: RecordingRequest): boolean {
    const isFree = useRecordingStore.getState().request === null;
    if (isFree) {
        useRecordingStore.setState({ ...IDLE_RECORDING_STATE, request });
    }
    return isFree;
}
