import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { computeChanges } from '@/analysis/history/change';
import type { Change } from '@/analysis/history/change';
import { isMeasured } from '@/analysis/history/entry';
import type { HistoryEntry } from '@/analysis/history/entry';
import { findNorm } from '@/analysis/history/norms';
import { getModule } from '@/analysis/modules';
import { Group } from '@/components/primitives/group';
import { Icon } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import type { SubjectRecord } from '@/crud/subject-record';
import { t } from '@/locale';
import { describeChange, describeNorm } from '@/locale/describe-history';
import { formatMetric } from '@/locale/format';

const VERDICT_COLORS = {
    improvement: 'low',
    decline: 'high',
    withinLimit: 'muted',
    unrated: 'muted',
} as const;

/** The arrow follows the metric; only a meaningful change has a colour. */
export function ChangeIcon({ change: { difference, verdict } }: { change: Change }) {
    const direction = verdict === 'withinLimit' ? 0 : Math.sign(difference);
    return (
        <Icon
            icon={[TrendingDown, MoveRight, TrendingUp][direction + 1]}
            color={VERDICT_COLORS[verdict]}
        />
    );
}

/** Sets one result against the subject's earlier results and against healthy people. */
export function ChangeList({ entry, record }: { entry: HistoryEntry; record: SubjectRecord }) {
    const norm = isMeasured(entry) && findNorm(entry, record.subject);
    return (
        <Group>
            {computeChanges(record.history, entry).map((change) => {
                const { title, verdict } = describeChange(change);
                return (
                    <ListRow
                        key={change.reference}
                        title={title}
                        subtitle={verdict}
                        accessory={<ChangeIcon change={change} />}
                    />
                );
            })}
            {norm && (
                <ListRow
                    title={`${describeNorm(norm)}: ${formatMetric(norm.value, getModule(entry.moduleId).primaryMetric)}`}
                    subtitle={t('progress.norm.source')}
                />
            )}
        </Group>
    );
}
