import { useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { Badge } from '@/components/feedback/badge';
import type { BadgeStyle } from '@/components/feedback/badge';
import { ListRow } from '@/components/primitives/list-row';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { getExportedAssessmentIds } from '@/crud/export-records';
import type { ExportListItem, ExportStatus } from '@/crud/export-records';
import { setUndeliveredStatus } from '@/crud/uploads';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { startUploads } from '@/hooks/use-upload-queue';
import { t } from '@/locale';
import { formatDateTime, joinParts } from '@/locale/format';

import type { ExportSelection } from '../export-sheet/export-options';
import { describeExportError } from '../export-sheet/outcome-view';

const STATUS_STYLES: Record<ExportStatus, BadgeStyle> = {
    pending: { icon: Clock, tone: 'accent' },
    done: { icon: Check, tone: 'neutral' },
    failed: { icon: TriangleAlert, tone: 'high' },
    cancelled: { icon: CircleSlash, tone: 'neutral' },
};

interface ExportRowProps {
    record: ExportListItem;
    /** Opens the Export sheet on the selection of an export that did not go through. */
    onRepeat: (selection: ExportSelection) => void;
}

function describeContent({
    content,
    destination,
    fileCount,
    uploadedCount,
}: ExportListItem): string {
    if (content === 'report') {
        return t('exporting.contents.report');
    }
    return destination === 'cloud'
        ? t('exporting.uploaded', { uploadedCount, fileCount })
        : t('exporting.fileCount', { count: fileCount });
}

export function ExportRow({ record, onRepeat }: ExportRowProps) {
    const { id, subjectId, content, destination, status, error } = record;
    const { database } = useServices();
    const queryClient = useQueryClient();
    const isCloud = destination === 'cloud';
    const canRetry = status !== 'done' && (!isCloud || record.fileCount > 0);
    const setStatus = useAction(
        (_, nextStatus: 'pending' | 'cancelled') => setUndeliveredStatus(database, id, nextStatus),
        {
            onSuccess: () => startUploads(queryClient),
        },
    );

    const retryExport = () => {
        if (isCloud) {
            setStatus.run('pending');
        } else {
            const assessmentIds =
                content === 'recordings' ? getExportedAssessmentIds(database, id) : undefined;
            onRepeat({ subjectId, content, assessmentIds });
        }
    };

    // Only a server confirms delivery; a share sheet reports nothing.
    const statusLabel =
        status === 'done' && !isCloud
            ? t('exporting.handedOver')
            : t(`exporting.statuses.${status}`);
    return (
        <>
            <ListRow
                title={joinParts(
                    record.subjectCode ?? t('exporting.allSubjects'),
                    t(`exporting.destinations.${destination}`),
                )}
                subtitle={joinParts(formatDateTime(record.createdAt), describeContent(record))}
                badge={<Badge {...STATUS_STYLES[status]} label={statusLabel} />}
            />
            {(error || canRetry) && (
                <Column gap={3} style={styles.details}>
                    {error && (
                        <Text variant="detail" color={status === 'pending' ? 'muted' : 'high'}>
                            {describeExportError(error)}
                        </Text>
                    )}
                    {canRetry && (
                        <Row gap={2} style={styles.actions}>
                            <PillButton
                                variant="secondary"
                                size="small"
                                label={t('exporting.retry')}
                                onPress={retryExport}
                            />
                            {status === 'pending' && (
                                <PillButton
                                    variant="destructive"
                                    size="small"
                                    label={t('exporting.cancelUpload')}
                                    onPress={() => setStatus.run('cancelled')}
                                />
                            )}
                        </Row>
                    )}
                </Column>
            )}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    details: { paddingBottom: theme.space(4) },
    actions: { flexWrap: 'wrap' },
}));
