import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState } from 'react';

import type { HistoryEntry } from '@/analysis/history/entry';
import { stanceSchema } from '@/analysis/sway/stance';
import { Notice } from '@/components/feedback/notice';
import { t } from '@/locale';
import { describeFailure } from '@/locale/describe-result';
import { formatDateTime } from '@/locale/format';

import { describeCondition } from './trial-list';

const REST_S = 30;

/** Counts down a suggested rest from the moment it mounts. It never holds the operator back. */
function RestNotice() {
    const [remainingS, setRemainingS] = useState(REST_S);
    useEffect(() => {
        const interval = setInterval(() => setRemainingS((value) => Math.max(value - 1, 0)), 1000);
        return () => clearInterval(interval);
    }, []);
    return (
        <Notice
            icon={Hourglass}
            message={remainingS > 0 ? t('sequence.rest', { remainingS }) : t('sequence.rested')}
        />
    );
}

interface TrialNoticeProps {
    /** The sequence's latest trial. */
    entry: HistoryEntry;
    /** It was recorded before the screen opened. */
    isResumed: boolean;
}

export function TrialNotice({ entry, isResumed }: TrialNoticeProps) {
    if (isResumed) {
        return (
            <Notice
                message={t('sequence.resumed', {
                    time: formatDateTime(entry.startedAt).toLowerCase(),
                })}
            />
        );
    }
    if (entry.failureReason) {
        const condition = describeCondition(stanceSchema.parse(entry.params));
        const message = describeFailure(entry.moduleId, entry.failureReason, {});
        return <Notice isError message={t('sequence.failed', { condition, message })} />;
    }
    return <RestNotice key={entry.id} />;
}
