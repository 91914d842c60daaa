import CircleCheck from 'lucide-react-native/icons/circle-check';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState } from 'react';

import { createSampleTable } from '@/analysis/samples';
import { checkSensor } from '@/analysis/sensor-check';
import type { SensorReport } from '@/analysis/sensor-check';
import { PillButton } from '@/components/buttons/pill-button';
import { Notice } from '@/components/feedback/notice';
import { StateView } from '@/components/feedback/state-view';
import { TaskProgress } from '@/components/feedback/task-progress';
import { Screen } from '@/components/layout/screen';
import { Card, Footnote } from '@/components/primitives/card';
import { Group } from '@/components/primitives/group';
import { ValueRow } from '@/components/primitives/list-row';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locale';
import { appendUnit } from '@/locale/format';
import { COUNTDOWN_S, Recorder } from '@/recording/recorder';
import type { RecorderEnding } from '@/recording/recorder';

import { MotionAccessGate } from '../setup/motion-access-gate';

type CheckState =
    | { step: 'idle'; wasInterrupted?: boolean }
    | { step: 'running'; elapsedS: number }
    | { step: 'done'; report: SensorReport };

const CHECK_DURATION_S = 5;
const PROTOCOL = { getTimeLimitS: () => CHECK_DURATION_S, liveIntervalMs: 0 };

function getFinalState(ending: RecorderEnding, sampleRateHz: number): CheckState {
    if (ending.type === 'aborted' && ending.reason === 'backgrounded') {
        return { step: 'idle', wasInterrupted: true };
    }
    const samples = ending.type === 'captured' ? ending.capture.samples : createSampleTable(0);
    return { step: 'done', report: checkSensor(samples, sampleRateHz) };
}

function Report({ report, targetRateHz }: { report: SensorReport; targetRateHz: number }) {
    const { verdict, measuredRateHz, gapCount, hasGyroscope, noise } = report;
    return (
        <>
            <Card>
                <StateView
                    isCompact
                    isError={verdict === 'unfit' || verdict === 'noisy'}
                    icon={verdict === 'fit' ? CircleCheck : TriangleAlert}
                    {...t(`settings.sensorCheck.verdicts.${verdict}`, { returnObjects: true })}
                />
            </Card>
            <Group>
                <ValueRow
                    label={t('settings.sensorCheck.rate')}
                    value={t('settings.sensorCheck.rateValue', {
                        measured: measuredRateHz.toFixed(1),
                        target: targetRateHz,
                    })}
                />
                {noise && (
                    <ValueRow
                        label={t('settings.sensorCheck.jitter')}
                        value={appendUnit(noise.jitterMs.toFixed(1), t('units.ms'))}
                    />
                )}
                <ValueRow label={t('settings.sensorCheck.gaps')} value={String(gapCount)} />
                {noise && (
                    <ValueRow
                        label={t('settings.sensorCheck.noise')}
                        value={appendUnit(noise.rmsMps2.toFixed(3), t('units.mps2'))}
                    />
                )}
                {noise && (
                    <ValueRow
                        label={t('settings.sensorCheck.swayFloor')}
                        value={appendUnit(noise.swayVelocityMps3.toFixed(2), t('units.mps3'))}
                    />
                )}
                <ValueRow
                    label={t('settings.sensorCheck.gyroscope')}
                    value={t(
                        hasGyroscope
                            ? 'settings.sensorCheck.present'
                            : 'settings.sensorCheck.absent',
                    )}
                />
            </Group>
            {!hasGyroscope && <Footnote>{t('settings.sensorCheck.noGyroscope')}</Footnote>}
        </>
    );
}

function SensorCheck() {
    const services = useServices();
    const [sampleRateHz] = useSetting('sampleRateHz');
    const [state, setState] = useState<CheckState>({ step: 'idle' });
    const recorderRef = useRef<Recorder>(null);
    useEffect(() => () => recorderRef.current?.cancel(), []);

    const startCheck = () => {
        recorderRef.current?.cancel();
        // Silent, because the speaker would shake a phone that lies on a table.
        const options = { protocol: PROTOCOL, params: { sampleRateHz }, isSoundEnabled: false };
        recorderRef.current = new Recorder(services, options, {
            onCountdown: (remainingS) =>
                setState({ step: 'running', elapsedS: COUNTDOWN_S - remainingS }),
            onTick: (elapsedS) => setState({ step: 'running', elapsedS: COUNTDOWN_S + elapsedS }),
            onEnd: (ending) => setState(getFinalState(ending, sampleRateHz)),
        });
        recorderRef.current.start();
    };
    const cancelCheck = () => {
        recorderRef.current?.cancel();
        setState({ step: 'idle' });
    };

    const footer =
        state.step === 'running' ? (
            <TaskProgress
                label={t('settings.sensorCheck.running')}
                progress={state.elapsedS / (COUNTDOWN_S + CHECK_DURATION_S)}
                onCancel={cancelCheck}
            />
        ) : (
            <PillButton
                label={t(
                    state.step === 'done'
                        ? 'settings.sensorCheck.repeat'
                        : 'settings.sensorCheck.start',
                )}
                onPress={startCheck}
            />
        );

    return (
        <Screen title={t('settings.sensorCheck.title')} footer={footer}>
            {state.step === 'idle' && state.wasInterrupted && (
                <Notice isError message={t('settings.sensorCheck.interrupted')} />
            )}
            {state.step === 'done' ? (
                <Report report={state.report} targetRateHz={sampleRateHz} />
            ) : (
                <StateView
                    icon={SmartphoneNfc}
                    title={t('settings.sensorCheck.introTitle')}
                    message={t('settings.sensorCheck.intro')}
                />
            )}
        </Screen>
    );
}

export function SensorCheckScreen() {
    return (
        <MotionAccessGate title={t('settings.sensorCheck.title')}>
            <SensorCheck />
        </MotionAccessGate>
    );
}
