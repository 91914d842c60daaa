import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { MODULES } from '@/analysis/modules';
import { RoundButton } from '@/components/buttons/round-button';
import { SubjectGate } from '@/components/feedback/subject-gate';
import { ListScreen } from '@/components/layout/list-screen';
import { Card, Footnote, SectionTitle } from '@/components/primitives/card';
import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { Text } from '@/components/primitives/text';
import { TileGrid } from '@/components/primitives/tiles';
import { DraftList } from '@/components/records/draft-list';
import { HistoryRow } from '@/components/records/history-row';
import type { SubjectRecord } from '@/crud/subject-record';
import { getSubjectPath } from '@/hooks/navigation';
import { t } from '@/locale';
import { describeSubject } from '@/locale/describe-history';

import { ExportSheet } from '../export-sheet';
import { MODULE_VIEWS } from '../modules';
import { ModuleCard } from './module-card';
import { OverallCard } from './overall-card';

function ModuleGrid({ record, section }: { record: SubjectRecord; section: 'core' | 'more' }) {
    return (
        <TileGrid>
            {MODULES.filter(({ id }) => MODULE_VIEWS[id].section === section).map((module) => (
                <ModuleCard key={module.id} module={module} record={record} />
            ))}
        </TileGrid>
    );
}

function SubjectDetail({ record }: { record: SubjectRecord }) {
    const { subject, history } = record;
    const [isExportOpen, setIsExportOpen] = useState(false);
    const openPage = (page: string) => () => router.navigate(getSubjectPath(subject.id, page));

    return (
        <ListScreen
            title={subject.code}
            subtitle={describeSubject(subject)}
            right={
                <>
                    <RoundButton
                        icon={Share}
                        label={t('exporting.action')}
                        onPress={() => setIsExportOpen(true)}
                    />
                    <RoundButton
                        icon={Pencil}
                        label={t('subjectDetail.edit')}
                        onPress={openPage('edit')}
                    />
                </>
            }
            items={history}
            renderItem={(entry) => <HistoryRow entry={entry} />}
            emptyState={<Footnote>{t('subjectDetail.noHistory')}</Footnote>}
        >
            <DraftList subjectId={subject.id} />
            <OverallCard record={record} />
            <ModuleGrid record={record} section="core" />
            <Group>
                <ListRow
                    icon={ChartLine}
                    title={t('progress.title')}
                    subtitle={t('subjectDetail.progressSubtitle')}
                    onPress={openPage('progress')}
                />
                <ListRow
                    icon={Bandage}
                    title={t('falls.title')}
                    subtitle={t('subjectDetail.fallsSubtitle')}
                    onPress={openPage('falls')}
                />
            </Group>
            <SectionTitle>{t('subjectDetail.moreTests')}</SectionTitle>
            <ModuleGrid record={record} section="more" />
            <Group>
                <ListRow
                    icon={ListOrdered}
                    title={t('sequence.name')}
                    subtitle={t('sequence.purpose')}
                    onPress={openPage('sequence')}
                />
            </Group>
            {subject.notes !== '' && (
                <Card title={t('subjectForm.notes')}>
                    <Text color="muted" numberOfLines={6}>
                        {subject.notes}
                    </Text>
                </Card>
            )}
            <SectionTitle>{t('subjectDetail.history')}</SectionTitle>
            {isExportOpen && (
                <ExportSheet subjectId={subject.id} onClose={() => setIsExportOpen(false)} />
            )}
        </ListScreen>
    );
}

export function SubjectDetailScreen() {
    return <SubjectGate>{(record) => <SubjectDetail record={record} />}</SubjectGate>;
}
