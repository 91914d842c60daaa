import type { ReactNode } from 'react';

import type { PreparedSignal } from '@/analysis/signal/prepare';
import { Notice } from '@/components/feedback/notice';
import { LoadingView } from '@/components/feedback/state-view';
import { Card } from '@/components/primitives/card';
import type { AssessmentFile } from '@/crud/assessments';
import { useRecordedSignal } from '@/hooks/use-recorded-signal';
import { t } from '@/locale';

interface SignalGateProps {
    file: AssessmentFile;
    children: (signal: PreparedSignal) => ReactNode;
}

/** Loads a saved recording for its charts, while the rest of the Result is already shown. */
export function SignalGate({ file, children }: SignalGateProps) {
    const { data: signal, isError } = useRecordedSignal(file);
    if (isError) {
        return <Notice isError message={t('charts.missingFile')} />;
    }
    if (signal === undefined) {
        return (
            <Card>
                <LoadingView />
            </Card>
        );
    }
    return signal ? children(signal) : <Notice message={t('charts.unusable')} />;
}
