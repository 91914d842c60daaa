import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';

import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { useDrafts } from '@/hooks/use-records';
import { t } from '@/locale';
import { formatDateTime, joinParts } from '@/locale/format';

/** Offers the unsaved recordings of one subject, or of all subjects. */
export function DraftList({ subjectId }: { subjectId?: string }) {
    const { data = [] } = useDrafts();
    const drafts = data.filter((draft) => subjectId === undefined || draft.subjectId === subjectId);
    if (drafts.length === 0) {
        return null;
    }
    return (
        <Group>
            {drafts.map(({ id, subjectCode, moduleId, startedAt }) => (
                <ListRow
                    key={id}
                    icon={FileClock}
                    color="accentLine"
                    title={t('subjects.draft')}
                    subtitle={joinParts(
                        subjectCode,
                        t(`modules.${moduleId}.name`),
                        formatDateTime(startedAt),
                    )}
                    onPress={() => router.navigate(`/drafts/${id}`)}
                />
            ))}
        </Group>
    );
}
