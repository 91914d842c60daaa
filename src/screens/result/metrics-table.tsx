import { getMetricValue } from '@/analysis/module';
import { getModule } from '@/analysis/modules';
import { Group } from '@/components/primitives/group';
import { ValueRow } from '@/components/primitives/list-row';
import type { Assessment } from '@/crud/assessments';
import { t } from '@/locale';
import { getMetricLabel } from '@/locale/describe-result';
import { formatMetric, formatSeconds } from '@/locale/format';

import { MODULE_VIEWS } from '../modules';

export function MetricsTable({ assessment }: { assessment: Assessment }) {
    const { moduleId, results, endReason, durationS } = assessment;
    const { primaryMetric, secondaryMetrics } = getModule(moduleId);
    const { detailMetrics = [] } = MODULE_VIEWS[moduleId];
    const metrics = [primaryMetric, ...secondaryMetrics].filter(
        (metric) => !detailMetrics.includes(metric),
    );

    return (
        <Group>
            {endReason === 'notCompleted' && (
                <ValueRow label={t('result.endedAfter')} value={formatSeconds(durationS)} />
            )}
            {metrics.map((metric) => {
                const value = getMetricValue(results, metric);
                return (
                    value !== null && (
                        <ValueRow
                            key={metric.key}
                            label={getMetricLabel(moduleId, metric)}
                            value={formatMetric(value, metric)}
                        />
                    )
                );
            })}
        </Group>
    );
}
