import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Notice, useAnnouncement } from '@/components/feedback/notice';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { StateView } from '@/components/feedback/state-view';
import { Card } from '@/components/primitives/card';
import type { ExportError } from '@/crud/export-records';
import { useExportRecords } from '@/hooks/use-records';
import { t } from '@/locale';

import type { ExportOutcome } from './use-export';

const ICONS = {
    shared: Share,
    saved: CircleCheck,
    copied: CircleCheck,
    done: CircleCheck,
    pending: CloudUpload,
    cancelled: CircleSlash,
    failed: TriangleAlert,
};

export function describeExportError({ reason, detail }: ExportError): string {
    return [t(`exporting.errors.${reason}`), detail].filter(Boolean).join(' ');
}

/** A queued upload is followed live; every other outcome is final. */
export function OutcomeView({ outcome }: { outcome: ExportOutcome }) {
    const { data: records } = useExportRecords();
    const isQueued = outcome.result === 'queued';
    const upload = isQueued ? records?.find(({ id }) => id === outcome.exportId) : undefined;
    const result = isQueued ? (upload?.status ?? 'pending') : outcome.result;
    const error = 'error' in outcome ? outcome.error : upload?.error;
    const { title, message } = t(`exporting.outcomes.${result}`, { returnObjects: true });
    useAnnouncement(title);

    return (
        <>
            <Card>
                <StateView
                    isCompact
                    isError={result === 'failed'}
                    icon={ICONS[result]}
                    title={title}
                    message={message}
                />
                {upload?.status === 'pending' && upload.fileCount > 1 && (
                    <ProgressBar
                        label={t('exporting.uploaded', { ...upload })}
                        progress={upload.uploadedCount / upload.fileCount}
                    />
                )}
            </Card>
            {error && (
                <Notice isError={result !== 'pending'} message={describeExportError(error)} />
            )}
        </>
    );
}
