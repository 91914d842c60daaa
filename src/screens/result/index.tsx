import { router, useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { DeleteButton } from '@/components/buttons/delete-button';
import { PillButton } from '@/components/buttons/pill-button';
import { Notice } from '@/components/feedback/notice';
import { QueryGate } from '@/components/feedback/query-gate';
import { Screen } from '@/components/layout/screen';
import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { ChangeList } from '@/components/records/change-list';
import type { Assessment } from '@/crud/assessments';
import type { SubjectRecord } from '@/crud/subject-record';
import { getSubjectPath, goBack } from '@/hooks/navigation';
import { useAssessment } from '@/hooks/use-records';
import { t } from '@/locale';
import { describeConditions } from '@/locale/describe-result';
import { capitalizeText, formatDate, formatDateTime, joinParts } from '@/locale/format';
import { deleteAssessment } from '@/recording/delete-records';

import { ExportSheet } from '../export-sheet';
import { MODULE_VIEWS } from '../modules';
import { MetricsTable } from './metrics-table';
import { NoteSheet } from './note-sheet';
import { VerdictCard } from './verdict-card';

interface ResultProps {
    assessment: Assessment;
    record: SubjectRecord;
    hasUnsentUpload: boolean;
}

function Result({ assessment, record, hasUnsentUpload }: ResultProps) {
    const { id, subjectId, moduleId, note, sequenceId } = assessment;
    const view = MODULE_VIEWS[moduleId];
    const [openSheet, setOpenSheet] = useState<'export' | 'note' | null>(null);
    const closeSheet = () => setOpenSheet(null);

    return (
        <Screen
            caption={joinParts(record.subject.code, formatDateTime(assessment.startedAt))}
            title={t(`modules.${moduleId}.title`)}
            subtitle={capitalizeText(describeConditions(assessment))}
            right={
                <DeleteButton
                    label={t('result.delete')}
                    confirmation={{
                        ...t('result.confirmDelete', { returnObjects: true }),
                        ...(hasUnsentUpload && { message: t('result.deleteUnsent') }),
                    }}
                    onDelete={(services) => deleteAssessment(services, assessment)}
                    onDeleted={goBack}
                />
            }
            footer={
                <PillButton
                    icon={Share}
                    label={t('exporting.action')}
                    onPress={() => setOpenSheet('export')}
                />
            }
        >
            <VerdictCard assessment={assessment} />
            {assessment.qualityFlags.map((flag) => (
                <Notice key={flag} message={t(`qualityFlags.${flag}`)} />
            ))}
            <MetricsTable assessment={assessment} />
            <ChangeList entry={assessment} record={record} />
            <view.ResultDetails assessment={assessment} />
            <Group>
                {sequenceId && (
                    <ListRow
                        icon={ListOrdered}
                        title={t('result.sequence')}
                        onPress={() =>
                            // Replaces this screen, so that the stack never holds one Result twice.
                            router.dismissTo(getSubjectPath(subjectId, 'sequences', sequenceId))
                        }
                    />
                )}
                <ListRow
                    icon={NotebookPen}
                    title={t(note ? 'result.note' : 'result.addNote')}
                    subtitle={note}
                    onPress={() => setOpenSheet('note')}
                />
                <ListRow
                    icon={FileSpreadsheet}
                    title={t('result.recorded', { date: formatDate(assessment.startedAt) })}
                    subtitle={`${assessment.fileName}.csv`}
                />
            </Group>
            {openSheet === 'export' && (
                <ExportSheet subjectId={subjectId} assessmentIds={[id]} onClose={closeSheet} />
            )}
            {openSheet === 'note' && <NoteSheet assessment={assessment} onClose={closeSheet} />}
        </Screen>
    );
}

export function ResultScreen() {
    const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
    return (
        <QueryGate query={useAssessment(assessmentId)}>
            {(data) => <Result key={assessmentId} {...data} />}
        </QueryGate>
    );
}
