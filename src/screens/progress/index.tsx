import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, useState } from 'react';

import { getSeriesKey, listLatestPerSeries } from '@/analysis/history/change';
import { MODULES } from '@/analysis/modules';
import { PillButton } from '@/components/buttons/pill-button';
import { RoundButton } from '@/components/buttons/round-button';
import { Notice } from '@/components/feedback/notice';
import { StateView } from '@/components/feedback/state-view';
import { SubjectGate } from '@/components/feedback/subject-gate';
import { ChipBar } from '@/components/forms/segmented-control';
import { ListScreen } from '@/components/layout/list-screen';
import { SectionTitle } from '@/components/primitives/card';
import { ChangeList } from '@/components/records/change-list';
import { HistoryRow } from '@/components/records/history-row';
import type { SubjectRecord } from '@/crud/subject-record';
import { buildTrend } from '@/export/build-trend';
import { getSubjectPath } from '@/hooks/navigation';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { describeSeries } from '@/locale/describe-result';
import { capitalizeText, formatDate } from '@/locale/format';

import { ExportSheet } from '../export-sheet';
import { TrendCard } from './trend-card';

const MODULE_CHOICES = MODULES.map(({ id }) => ({ value: id, label: t(`modules.${id}.name`) }));

function Progress({ record }: { record: SubjectRecord }) {
    const { subject, history } = record;
    const { database } = useServices();
    const [moduleId, setModuleId] = useState(history.at(0)?.moduleId ?? MODULES[0].id);
    const [chosenSeriesKey, setChosenSeriesKey] = useState('');
    const [isReportOpen, setIsReportOpen] = useState(false);

    const { latestEntries, latest, trend } = useMemo(() => {
        const entries = listLatestPerSeries(history, moduleId);
        const entry =
            entries.find((other) => getSeriesKey(other) === chosenSeriesKey) ?? entries.at(0);
        return {
            latestEntries: entries,
            latest: entry,
            trend: entry && buildTrend(database, record, entry),
        };
    }, [chosenSeriesKey, database, history, moduleId, record]);
    const seriesKey = latest ? getSeriesKey(latest) : null;

    return (
        <ListScreen
            caption={subject.code}
            title={t('progress.title')}
            right={
                <RoundButton
                    icon={FileText}
                    label={t('progress.report')}
                    onPress={() => setIsReportOpen(true)}
                />
            }
            items={history.filter((entry) => getSeriesKey(entry) === seriesKey)}
            renderItem={(entry) => <HistoryRow entry={entry} />}
            emptyState={
                <StateView
                    icon={ChartLine}
                    title={t('progress.empty.title', { name: t(`modules.${moduleId}.name`) })}
                    message={t('progress.empty.message')}
                >
                    <PillButton
                        label={t('progress.startTest')}
                        onPress={() =>
                            router.navigate(getSubjectPath(subject.id, 'setup', moduleId))
                        }
                    />
                </StateView>
            }
        >
            <ChipBar
                label={t('progress.module')}
                choices={MODULE_CHOICES}
                value={moduleId}
                onChange={setModuleId}
            />
            {latestEntries.length > 1 && (
                <ChipBar
                    label={t('progress.series')}
                    choices={latestEntries.map((entry) => ({
                        value: getSeriesKey(entry),
                        label: capitalizeText(describeSeries(entry)),
                    }))}
                    value={seriesKey}
                    onChange={setChosenSeriesKey}
                />
            )}
            {latest?.endReason === 'notCompleted' && (
                <Notice
                    isError
                    message={t('progress.notCompleted', { date: formatDate(latest.startedAt) })}
                />
            )}
            {trend && (
                <>
                    <TrendCard trend={trend} />
                    <ChangeList entry={trend.entries[trend.entries.length - 1]} record={record} />
                </>
            )}
            {latest && <SectionTitle>{t('progress.results')}</SectionTitle>}
            {isReportOpen && (
                <ExportSheet
                    subjectId={subject.id}
                    content="report"
                    onClose={() => setIsReportOpen(false)}
                />
            )}
        </ListScreen>
    );
}

export function ProgressScreen() {
    return <SubjectGate>{(record) => <Progress record={record} />}</SubjectGate>;
}
