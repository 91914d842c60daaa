import { OMISSION_REASONS } from '@/analysis/gait/results';
import type { GaitResults } from '@/analysis/gait/results';
import { getMetricValue } from '@/analysis/module';
import type { Metric, ModuleParams } from '@/analysis/module';
import { Footnote, SectionTitle } from '@/components/primitives/card';
import { Quantity } from '@/components/primitives/quantity';
import { Text } from '@/components/primitives/text';
import { Tile, TileGrid } from '@/components/primitives/tiles';
import type { Assessment } from '@/crud/assessments';
import { t } from '@/locale';
import { getMetricLabel } from '@/locale/describe-result';
import { formatNumber, getUnit } from '@/locale/format';

import { SignalCard } from './signal-card';

const MAX_PAGE_S = 10;

interface GaitDetailsProps {
    assessment: Assessment<ModuleParams, GaitResults>;
    metrics: Metric[];
}

/** The signal with its steps, a card per gait measure, and why any measure is left out. */
export function GaitDetails({ assessment, metrics }: GaitDetailsProps) {
    const { moduleId, results } = assessment;
    const { initialContactTimestampsS = [], omissionReasons } = results;

    const tiles = metrics.flatMap((metric) => {
        const value = getMetricValue(results, metric);
        return value === null ? (
            []
        ) : (
            <Tile key={metric.key}>
                <Quantity value={formatNumber(value, metric)} unit={getUnit(metric)} />
                <Text variant="detail" color="muted">
                    {getMetricLabel(moduleId, metric)}
                </Text>
            </Tile>
        );
    });
    const omissions = OMISSION_REASONS.flatMap((reason) => {
        const labels = metrics
            .filter(({ key }) => omissionReasons?.[key] === reason)
            .map((metric) => getMetricLabel(moduleId, metric).toLowerCase());
        return labels.length === 0 ? (
            []
        ) : (
            <Footnote key={reason}>
                {t('gait.omitted', {
                    metrics: labels.join(', '),
                    reason: t(`gait.omissionReasons.${reason}`),
                })}
            </Footnote>
        );
    });

    return (
        <>
            <SignalCard
                file={assessment}
                maxPageS={MAX_PAGE_S}
                markerXs={initialContactTimestampsS}
                note={initialContactTimestampsS.length > 0 ? t('gait.stepsMarked') : undefined}
            />
            {tiles.length + omissions.length > 0 && <SectionTitle>{t('gait.title')}</SectionTitle>}
            {tiles.length > 0 && <TileGrid>{tiles}</TileGrid>}
            {omissions}
        </>
    );
}
