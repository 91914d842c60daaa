import type { ModuleId } from '@/analysis/modules';
import { PillButton } from '@/components/buttons/pill-button';
import { Screen } from '@/components/layout/screen';
import { goBack } from '@/hooks/navigation';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { RecorderEnding } from '@/recording/recorder';
import { useRecordingStore } from '@/stores/recording';
import type { RecordingRequest } from '@/stores/recording';

import { MODULE_VIEWS } from '../modules';
import { LiveHeader } from './live-header';
import { StopButton, StopSlider } from './stop-controls';
import { useRecorder } from './use-recorder';

export function LiveBody({ moduleId }: { moduleId: ModuleId }) {
    const view = MODULE_VIEWS[moduleId].recording;
    const values = useRecordingStore((state) => state.liveValues);
    return view && <view.LiveView values={values} />;
}

interface LiveScreenProps {
    request: RecordingRequest;
    onEnd: (ending: RecorderEnding) => void;
}

export function LiveScreen({ request, onEnd }: LiveScreenProps) {
    const { dialogs } = useServices();
    const recorder = useRecorder(request, onEnd);
    const isRecording = useRecordingStore((state) => state.phase === 'recording');

    useLeaveGuard(isRecording, async () => {
        const elapsedS = recorder.getElapsedS();
        recorder.suspend();
        const choice = await dialogs.showDialog({
            title: t('recording.endEarlyQuestion.title'),
            message: t('recording.endEarlyQuestion.message'),
            actions: [
                { id: 'resume', label: t('recording.endEarlyQuestion.keepGoing'), style: 'cancel' },
                { id: 'discard', label: t('common.discard'), style: 'destructive' },
                {
                    id: 'notCompleted',
                    label: t(
                        request.sequenceId ? 'sequence.lostBalance' : 'recording.notCompleted',
                    ),
                },
            ],
        });
        if (choice === 'resume') {
            recorder.resume();
        } else if (choice === 'notCompleted') {
            recorder.endAsNotCompleted(elapsedS);
        }
        return choice === 'discard';
    });

    const stopProps = {
        disabled: !isRecording,
        onStop: (touchedAtS?: number) => recorder.stop(touchedAtS),
    };
    const controls = {
        button: <StopButton {...stopProps} />,
        slider: <StopSlider {...stopProps} />,
        none: (
            <PillButton
                variant="secondary"
                label={t('recording.endEarly')}
                disabled={!isRecording}
                onPress={goBack}
            />
        ),
    };

    return (
        <Screen
            header={<LiveHeader request={request} />}
            footer={controls[MODULE_VIEWS[request.moduleId].recording?.stopControl ?? 'none']}
        >
            <LiveBody moduleId={request.moduleId} />
        </Screen>
    );
}
