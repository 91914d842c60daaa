import CircleSlash from 'lucide-react-native/icons/circle-slash';

import { PillButton } from '@/components/buttons/pill-button';
import { useAnnouncement } from '@/components/feedback/notice';
import { StateView } from '@/components/feedback/state-view';
import { Screen } from '@/components/layout/screen';
import { t } from '@/locale';

interface UnsavedOutcomeProps {
    title: string;
    message: string;
    onRetry?: () => void;
}

/** Tells why a test stored nothing. */
export function UnsavedOutcome({ title, message, onRetry }: UnsavedOutcomeProps) {
    useAnnouncement(title);
    return (
        <Screen footer={onRetry && <PillButton label={t('common.retry')} onPress={onRetry} />}>
            <StateView isError icon={CircleSlash} title={title} message={message} />
        </Screen>
    );
}
