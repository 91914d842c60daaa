import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { PillButton } from '@/components/buttons/pill-button';
import { StateView } from '@/components/feedback/state-view';
import { Screen } from '@/components/layout/screen';
import { goHome } from '@/hooks/navigation';
import { t } from '@/locale';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
    const recover = async () => {
        await retry();
        goHome();
    };
    return (
        <Screen
            left={null}
            footer={<PillButton label={t('common.goToSubjects')} onPress={recover} />}
        >
            <StateView
                isError
                icon={TriangleAlert}
                {...t('errors.render', { returnObjects: true })}
            />
        </Screen>
    );
}
