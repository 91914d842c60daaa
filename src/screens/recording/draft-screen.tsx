import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';

import { DeleteButton } from '@/components/buttons/delete-button';
import { PillButton } from '@/components/buttons/pill-button';
import { QueryGate } from '@/components/feedback/query-gate';
import { StateView } from '@/components/feedback/state-view';
import { Screen } from '@/components/layout/screen';
import { goBack } from '@/hooks/navigation';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { listUnsavedDrafts, readDraft, removeDraft } from '@/recording/drafts';

import { ReviewScreen } from './review-screen';

/** Reviews a recording that was left unsaved, by choice or because the app was killed. */
export function DraftScreen() {
    const { draftId } = useLocalSearchParams<{ draftId: string }>();
    const services = useServices();
    const findInfo = () => listUnsavedDrafts(services).find(({ id }) => id === draftId);
    const query = useQuery({
        queryKey: ['draft', draftId],
        queryFn: async () => {
            const info = findInfo();
            return info
                ? {
                      draft: await readDraft(services.documents, info),
                      subjectCode: info.subjectCode,
                  }
                : null;
        },
        structuralSharing: false,
    });

    if (!query.isError) {
        return <QueryGate query={query}>{(props) => <ReviewScreen {...props} />}</QueryGate>;
    }

    const discardDraft = async () => {
        const info = findInfo();
        if (info) {
            await removeDraft(services.documents, info);
        }
    };
    return (
        <Screen
            right={
                <DeleteButton
                    label={t('common.discard')}
                    confirmation={t('review.confirmDiscard', { returnObjects: true })}
                    onDelete={discardDraft}
                    onDeleted={goBack}
                />
            }
            footer={<PillButton label={t('common.retry')} onPress={() => query.refetch()} />}
        >
            <StateView isError icon={FileX} {...t('review.unreadable', { returnObjects: true })} />
        </Screen>
    );
}
