import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';

import { OVERALL_LEVELS } from '@/analysis/history/overall-risk';
import type { OverallLevel } from '@/analysis/history/overall-risk';
import { PillButton } from '@/components/buttons/pill-button';
import { RoundButton } from '@/components/buttons/round-button';
import { RiskBadge } from '@/components/feedback/badge';
import { QueryGate } from '@/components/feedback/query-gate';
import { StateView } from '@/components/feedback/state-view';
import { ChoiceList } from '@/components/forms/choice-list';
import { ChipBar } from '@/components/forms/segmented-control';
import { ListScreen } from '@/components/layout/list-screen';
import { Sheet } from '@/components/overlays/sheet';
import { ListRow } from '@/components/primitives/list-row';
import { DraftList } from '@/components/records/draft-list';
import { SUBJECT_ORDERS } from '@/crud/settings';
import { listSubjects } from '@/crud/subject-summaries';
import type { SubjectListItem } from '@/crud/subject-summaries';
import { getSubjectPath } from '@/hooks/navigation';
import { useSetting } from '@/hooks/use-setting';
import { useStoredQuery } from '@/hooks/use-stored-query';
import { t } from '@/locale';
import { formatDate } from '@/locale/format';

import { SearchField } from './search-field';
import { filterSubjects, sortSubjects } from './select-subjects';

const LEVEL_CHOICES = [
    { value: 'all' as const, label: t('subjects.all') },
    ...[...OVERALL_LEVELS].reverse().map((value) => ({ value, label: t(`levels.${value}`) })),
];

const ORDER_CHOICES = SUBJECT_ORDERS.map((value) => ({
    value,
    label: t(`subjects.orders.${value}`),
}));

function openSubjectForm(): void {
    router.navigate('/subjects/new');
}

function renderSubject({ id, code, lastAssessedAt, createdAt, overallLevel }: SubjectListItem) {
    const date = formatDate(lastAssessedAt ?? createdAt);
    return (
        <ListRow
            title={code}
            subtitle={t(lastAssessedAt ? 'subjects.assessed' : 'subjects.added', { date })}
            badge={<RiskBadge level={overallLevel} />}
            onPress={() => router.navigate(getSubjectPath(id))}
        />
    );
}

function SubjectList({ subjects }: { subjects: SubjectListItem[] }) {
    const [search, setSearch] = useState('');
    const [level, setLevel] = useState<OverallLevel | 'all'>('all');
    const [order, setOrder] = useSetting('subjectOrder');
    const [isSortOpen, setIsSortOpen] = useState(false);
    const sortedSubjects = useMemo(() => sortSubjects(subjects, order), [subjects, order]);
    const hasSubjects = subjects.length > 0;

    const clearFilters = () => {
        setSearch('');
        setLevel('all');
    };

    const emptyState = hasSubjects ? (
        <StateView icon={SearchX} {...t('subjects.noMatch', { returnObjects: true })}>
            <PillButton
                variant="secondary"
                label={t('subjects.noMatch.action')}
                onPress={clearFilters}
            />
        </StateView>
    ) : (
        <StateView icon={Users} {...t('subjects.empty', { returnObjects: true })}>
            <PillButton icon={Plus} label={t('subjects.add')} onPress={openSubjectForm} />
        </StateView>
    );

    return (
        <ListScreen
            title={t('subjects.title')}
            left={
                hasSubjects && (
                    <RoundButton
                        icon={ArrowDownUp}
                        label={t('subjects.sort')}
                        onPress={() => setIsSortOpen(true)}
                    />
                )
            }
            right={
                hasSubjects && (
                    <RoundButton
                        icon={Plus}
                        background="primary"
                        label={t('subjects.add')}
                        onPress={openSubjectForm}
                    />
                )
            }
            items={filterSubjects(sortedSubjects, search, level)}
            renderItem={renderSubject}
            emptyState={emptyState}
        >
            <DraftList />
            {hasSubjects && (
                <>
                    <SearchField value={search} onChange={setSearch} />
                    <ChipBar
                        label={t('subjects.filter')}
                        choices={LEVEL_CHOICES}
                        value={level}
                        onChange={setLevel}
                    />
                </>
            )}
            {isSortOpen && (
                <Sheet title={t('subjects.sort')} onClose={() => setIsSortOpen(false)}>
                    <ChoiceList
                        label={t('subjects.sort')}
                        choices={ORDER_CHOICES}
                        value={order}
                        onChange={(nextOrder) => {
                            setOrder(nextOrder);
                            setIsSortOpen(false);
                        }}
                    />
                </Sheet>
            )}
        </ListScreen>
    );
}

export function SubjectsScreen() {
    const query = useStoredQuery(['subjects'], ({ database }) => listSubjects(database));
    return <QueryGate query={query}>{(subjects) => <SubjectList subjects={subjects} />}</QueryGate>;
}
