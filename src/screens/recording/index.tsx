import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { t } from '@/locale';
import type { RecorderEnding } from '@/recording/recorder';
import { createId } from '@/services/ids';
import { IDLE_RECORDING_STATE, useRecordingStore } from '@/stores/recording';

import { LiveScreen } from './live-screen';
import { ReviewScreen } from './review-screen';
import { UnsavedOutcome } from './unsaved-outcome';

/** The one flow of every sensor test: countdown, live view, then review or the reason for an abort. */
export function RecordingScreen() {
    const [request] = useState(() => useRecordingStore.getState().request);
    const [ending, setEnding] = useState<(RecorderEnding & { draftId: string }) | null>(null);
    const restartTest = () => setEnding(null);

    useEffect(() => () => useRecordingStore.setState(IDLE_RECORDING_STATE), []);

    if (!request) {
        return <Redirect href="/" />;
    }
    if (!ending) {
        return (
            <LiveScreen
                request={request}
                onEnd={(result) => setEnding({ ...result, draftId: createId() })}
            />
        );
    }
    if (ending.type === 'aborted') {
        return (
            <UnsavedOutcome
                {...t(`recording.aborted.${ending.reason}`, { returnObjects: true })}
                onRetry={restartTest}
            />
        );
    }

    const { subjectId, subjectCode, moduleId, sequenceId } = request;
    const { draftId: id, startedAt, capture } = ending;
    return (
        <ReviewScreen
            draft={{ id, subjectId, moduleId, sequenceId, startedAt, capture }}
            subjectCode={subjectCode}
            onRetry={restartTest}
        />
    );
}
