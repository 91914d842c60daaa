import { PillButton } from '@/components/buttons/pill-button';
import { Notice } from '@/components/feedback/notice';
import { LoadingView } from '@/components/feedback/state-view';
import { TaskProgress } from '@/components/feedback/task-progress';
import { Sheet } from '@/components/overlays/sheet';
import { listAssessmentFiles } from '@/crud/assessments';
import { measureFiles } from '@/export/archive';
import { useStoredQuery } from '@/hooks/use-stored-query';
import { t } from '@/locale';

import { ExportOptions } from './export-options';
import type { ExportSelection } from './export-options';
import { OutcomeView } from './outcome-view';
import { useExport } from './use-export';

export function ExportSheet({ onClose, ...selection }: ExportSelection & { onClose: () => void }) {
    const { subjectId } = selection;
    const task = useExport();
    const files = useStoredQuery(['files', subjectId], (services) =>
        measureFiles(services, listAssessmentFiles(services.database, subjectId ?? undefined)),
    );

    const renderStep = () => {
        if (task.result) {
            return (
                <>
                    <OutcomeView outcome={task.result} />
                    <PillButton label={t('common.done')} onPress={onClose} />
                </>
            );
        }
        if (task.isRunning) {
            return (
                <TaskProgress
                    label={t('exporting.preparing')}
                    progress={task.progress}
                    onCancel={task.cancelExport}
                />
            );
        }
        if (files.data) {
            return (
                <ExportOptions
                    {...selection}
                    files={files.data}
                    onExport={task.run}
                    onClose={onClose}
                />
            );
        }
        return files.isError ? (
            <Notice isError message={t('errors.read.message')} />
        ) : (
            <LoadingView />
        );
    };

    return (
        <Sheet
            title={t(subjectId === null ? 'exporting.study' : 'exporting.action')}
            isLocked={task.isRunning}
            onClose={onClose}
        >
            {renderStep()}
        </Sheet>
    );
}
