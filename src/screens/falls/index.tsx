import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { getRecentPeriodStart } from '@/analysis/history/overall-risk';
import { PillButton } from '@/components/buttons/pill-button';
import { Badge } from '@/components/feedback/badge';
import { StateView } from '@/components/feedback/state-view';
import { SubjectGate } from '@/components/feedback/subject-gate';
import { ListScreen } from '@/components/layout/list-screen';
import { ListRow } from '@/components/primitives/list-row';
import type { Fall } from '@/crud/falls';
import { getSubjectPath } from '@/hooks/navigation';
import { t } from '@/locale';
import { formatFullDate, joinParts, shortenText } from '@/locale/format';

const NOTE_PREVIEW_LENGTH = 60;

function renderFall({ id, subjectId, date, isInjurious, note }: Fall) {
    return (
        <ListRow
            title={formatFullDate(date)}
            subtitle={joinParts(
                shortenText(note, NOTE_PREVIEW_LENGTH),
                date < getRecentPeriodStart(new Date()) && t('overall.outdated'),
            )}
            badge={
                isInjurious ? (
                    <Badge icon={Bandage} tone="high" label={t('falls.injured')} />
                ) : (
                    <Badge icon={Minus} tone="neutral" label={t('falls.notInjured')} />
                )
            }
            onPress={() => router.navigate(getSubjectPath(subjectId, 'falls', id))}
        />
    );
}

export function FallsScreen() {
    return (
        <SubjectGate>
            {({ subject, falls }) => (
                <ListScreen
                    caption={subject.code}
                    title={t('falls.title')}
                    subtitle={t('falls.rule')}
                    items={falls}
                    renderItem={renderFall}
                    emptyState={
                        <StateView icon={Bandage} {...t('falls.empty', { returnObjects: true })} />
                    }
                    footer={
                        <PillButton
                            icon={Plus}
                            label={t('falls.add')}
                            onPress={() =>
                                router.navigate(getSubjectPath(subject.id, 'falls', 'new'))
                            }
                        />
                    }
                />
            )}
        </SubjectGate>
    );
}
