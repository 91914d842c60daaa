import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { PillButton } from '@/components/buttons/pill-button';
import { StateView } from '@/components/feedback/state-view';
import { Screen } from '@/components/layout/screen';
import { goHome } from '@/hooks/navigation';
import { t } from '@/locale';
import { IDLE_RECORDING_STATE, useRecordingStore } from '@/stores/recording';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
    const returnHome = async () => {
        // A recording screen that failed to render never released its reservation.
        useRecordingStore.setState(IDLE_RECORDING_STATE);
        await retry();
        goHome();
    };
    return (
        <Screen
            left={null}
            footer={<PillButton label={t('common.goToSubjects')} onPress={returnHome} />}
        >
            <StateView
                isError
                icon={TriangleAlert}
                {...t('errors.render', { returnObjects: true })}
            />
        </Screen>
    );
}
