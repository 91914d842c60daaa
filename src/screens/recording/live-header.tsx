import { getModule } from '@/analysis/modules';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { Column } from '@/components/primitives/stack';
import { t } from '@/locale';
import { describeParams } from '@/locale/describe-result';
import { formatClock, joinParts } from '@/locale/format';
import { useRecordingStore } from '@/stores/recording';
import type { RecordingRequest } from '@/stores/recording';

import { MODULE_VIEWS } from '../modules';
import { ActivityHeader } from './activity-header';

/** The only component that renders on every tick of the clock. */
export function LiveHeader({ request }: { request: RecordingRequest }) {
    const { moduleId, params } = request;
    const view = MODULE_VIEWS[moduleId].recording;
    const isCountdownTimer = view?.timer === 'countdown';
    const timeLimitS = getModule(moduleId).recording?.getTimeLimitS(params) ?? 0;
    const isRecording = useRecordingStore((state) => state.phase === 'recording');
    const countdownS = useRecordingStore((state) => state.countdownS);
    const elapsedS = useRecordingStore((state) =>
        isCountdownTimer ? Math.floor(state.elapsedS) : state.elapsedS,
    );

    const clock = isCountdownTimer
        ? { value: formatClock(timeLimitS - elapsedS), unit: '' }
        : { value: elapsedS.toFixed(2), unit: t('units.s') };
    const status = isRecording
        ? isCountdownTimer && t('recording.remaining')
        : t('recording.getReady');

    return (
        <ActivityHeader
            {...request}
            time={isRecording ? clock : { value: String(countdownS), unit: '' }}
            description={joinParts(status, describeParams(params))}
            // A chair back must find nothing to press.
            canClose={!isRecording || !view?.endsSeated}
        >
            {isCountdownTimer && (
                <Column style={{ alignSelf: 'stretch', marginTop: 8 }}>
                    <ProgressBar
                        label={t('recording.timeProgress')}
                        progress={elapsedS / timeLimitS}
                        color="onAccent"
                        trackColor="accentRaised"
                    />
                </Column>
            )}
        </ActivityHeader>
    );
}
