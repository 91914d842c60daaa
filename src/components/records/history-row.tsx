import { router } from 'expo-router';

import type { HistoryEntry } from '@/analysis/history/entry';
import { RiskBadge } from '@/components/feedback/badge';
import { ListRow } from '@/components/primitives/list-row';
import { getResultPath } from '@/hooks/navigation';
import { t } from '@/locale';
import { describeOutcome, describeSeries, getBadgeLevel } from '@/locale/describe-result';
import { capitalizeText, formatDateTime, joinParts } from '@/locale/format';

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
    return (
        <ListRow
            title={joinParts(t(`modules.${entry.moduleId}.name`), describeOutcome(entry))}
            subtitle={joinParts(
                formatDateTime(entry.startedAt),
                capitalizeText(describeSeries(entry)),
            )}
            badge={<RiskBadge level={getBadgeLevel(entry)} />}
            onPress={() => router.navigate(getResultPath(entry.id))}
        />
    );
}
