import Timer from 'lucide-react-native/icons/timer';

import type { TugLiveValues, TugParams, TugResults } from '@/analysis/modules/tug';
import { TUG_PHASE_NAMES } from '@/analysis/transfer/tug';
import { Notice } from '@/components/feedback/notice';
import type { Assessment } from '@/crud/assessments';
import { t } from '@/locale';

import type { ModuleView } from './module-view';
import { LiveTrace } from './shared/live-trace';
import { SignalCard } from './shared/signal-card';
import { StageCard, TRANSFER_RECORDING, TransferTimes } from './shared/transfer';
import { WALKING_AID_FIELD } from './shared/walking-aid-field';

function LiveView({ values }: { values: TugLiveValues | null }) {
    const phase = values?.phase ?? TUG_PHASE_NAMES[0];
    return (
        <>
            {values?.isTimedByPhone === false ? (
                <Notice message={t('recording.timeByHand')} />
            ) : (
                <StageCard
                    label={t('modules.tug.currentPhase')}
                    value={t(`modules.tug.phases.${phase}`)}
                    progress={(TUG_PHASE_NAMES.indexOf(phase) + 1) / TUG_PHASE_NAMES.length}
                />
            )}
            <LiveTrace />
        </>
    );
}

function ResultDetails({ assessment }: { assessment: Assessment<TugParams, TugResults> }) {
    const { phases = [], timedBy } = assessment.results;
    return (
        <>
            <SignalCard
                file={assessment}
                regions={phases.map(({ startS, endS }, index) => ({
                    startX: startS,
                    endX: endS,
                    label: String(index + 1),
                }))}
            />
            <TransferTimes
                timedBy={timedBy}
                intervals={phases.map(({ name, startS, endS }, index) => ({
                    label: `${index + 1}. ${t(`modules.tug.phases.${name}`)}`,
                    durationS: endS - startS,
                }))}
            />
        </>
    );
}

export const tugView: ModuleView<TugParams, TugResults, TugLiveValues> = {
    icon: Timer,
    section: 'more',
    setupFields: [WALKING_AID_FIELD],
    recording: { ...TRANSFER_RECORDING, LiveView },
    ResultDetails,
};
