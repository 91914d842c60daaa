import Armchair from 'lucide-react-native/icons/armchair';

import { CHAIR_STAND_RISE_COUNT } from '@/analysis/modules/chair-stand';
import type {
    ChairStandLiveValues,
    ChairStandParams,
    ChairStandResults,
} from '@/analysis/modules/chair-stand';
import { Notice } from '@/components/feedback/notice';
import type { Assessment } from '@/crud/assessments';
import { t } from '@/locale';

import type { ModuleView } from './module-view';
import { LiveTrace } from './shared/live-trace';
import { SignalCard } from './shared/signal-card';
import { StageCard, TRANSFER_RECORDING, TransferTimes } from './shared/transfer';

function LiveView({ values }: { values: ChairStandLiveValues | null }) {
    const riseCount = values?.riseCount ?? 0;
    return (
        <>
            {values?.isTimedByPhone === false && <Notice message={t('recording.timeByHand')} />}
            <StageCard
                label={t('modules.chairStand.rises')}
                value={t('modules.chairStand.riseProgress', {
                    riseCount,
                    requiredCount: CHAIR_STAND_RISE_COUNT,
                })}
                progress={riseCount / CHAIR_STAND_RISE_COUNT}
            />
            <LiveTrace />
        </>
    );
}

function ResultDetails({
    assessment,
}: {
    assessment: Assessment<ChairStandParams, ChairStandResults>;
}) {
    const { repetitionDurationsS = [], riseTimestampsS = [], timedBy } = assessment.results;
    return (
        <>
            <SignalCard
                file={assessment}
                markerXs={riseTimestampsS}
                note={riseTimestampsS.length > 0 ? t('modules.chairStand.risesMarked') : undefined}
            />
            <TransferTimes
                timedBy={timedBy}
                intervals={repetitionDurationsS.map((durationS, index) => ({
                    label: t('modules.chairStand.repetition', { number: index + 1 }),
                    durationS,
                }))}
            />
        </>
    );
}

export const chairStandView: ModuleView<ChairStandParams, ChairStandResults, ChairStandLiveValues> =
    {
        icon: Armchair,
        section: 'more',
        setupFields: [],
        recording: { ...TRANSFER_RECORDING, LiveView },
        ResultDetails,
    };
