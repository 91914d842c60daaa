import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useMemo } from 'react';

import { getMetricValue } from '@/analysis/module';
import {
    PATH_LENGTH_METRIC,
    POSTURAL_DURATION_RANGE_S,
    posturalModule,
    SWAY_AREA_METRIC,
} from '@/analysis/modules/postural';
import type { PosturalParams, PosturalResults } from '@/analysis/modules/postural';
import type { PreparedSignal } from '@/analysis/signal/prepare';
import { EYES, FEET, SURFACES } from '@/analysis/sway/stance';
import { computeSway } from '@/analysis/sway/sway';
import type { Sway } from '@/analysis/sway/sway';
import { drawLineChart } from '@/charts/line-chart';
import { createGridSeries, getSignalEndS } from '@/charts/signal-chart';
import { drawStabilogram } from '@/charts/stabilogram';
import { Chart } from '@/components/charts/chart';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { Tile, TileGrid } from '@/components/primitives/tiles';
import { t } from '@/locale';
import { getMetricLabel } from '@/locale/describe-result';
import { formatNumber, getUnit } from '@/locale/format';

import type { ModuleView } from './module-view';
import { SignalGate } from './shared/signal-gate';

const LIVE_METRICS = [SWAY_AREA_METRIC, posturalModule.primaryMetric, PATH_LENGTH_METRIC];
const DIRECTIONS = ['anteroposterior', 'mediolateral'] as const;
const MIN_SWAY_SPAN_MPS2 = 0.2;

function StabilogramCard({ sway, isLive = false }: { sway: Sway | null; isLive?: boolean }) {
    return (
        <Card title={t('modules.postural.stabilogram')} caption={t('units.mps2')}>
            <Chart
                summary={t('modules.postural.stabilogramSummary')}
                draw={(width) => drawStabilogram(sway, width, { hasCursor: isLive })}
            />
            {!isLive && (
                <Text variant="detail" color="muted">
                    {t('modules.postural.ellipse')}
                </Text>
            )}
        </Card>
    );
}

function LiveView({ values: sway }: { values: Sway | null }) {
    return (
        <>
            <StabilogramCard sway={sway} isLive />
            <TileGrid>
                {LIVE_METRICS.map((metric) => {
                    const value = getMetricValue({ ...sway?.metrics }, metric);
                    return (
                        <Tile key={metric.key} columnCount={3}>
                            <Text variant="heading">
                                {value === null ? '–' : formatNumber(value, metric)}
                            </Text>
                            <Text variant="tab" color="muted">
                                {`${getMetricLabel(posturalModule.id, metric)}\n${getUnit(metric)}`}
                            </Text>
                        </Tile>
                    );
                })}
            </TileGrid>
        </>
    );
}

function SwayCharts({ signal }: { signal: PreparedSignal }) {
    const sway = useMemo(() => computeSway(signal), [signal]);
    return (
        <>
            <StabilogramCard sway={sway} />
            {DIRECTIONS.map((direction) => {
                const title = t(`modules.postural.${direction}`);
                const chart = {
                    series: [createGridSeries(sway.signal[direction], signal.startS)],
                    xDomain: [0, getSignalEndS(signal)] as [number, number],
                    xUnit: t('units.s'),
                    minYSpan: MIN_SWAY_SPAN_MPS2,
                };
                return (
                    <Card key={direction} title={title} caption={t('units.mps2')}>
                        <Chart
                            summary={t('modules.postural.overTimeSummary', { direction: title })}
                            draw={(width) => drawLineChart(chart, width)}
                        />
                    </Card>
                );
            })}
        </>
    );
}

export const posturalView: ModuleView<PosturalParams, PosturalResults, Sway> = {
    icon: PersonStanding,
    section: 'core',
    setupFields: [
        { name: 'eyes', options: EYES },
        { name: 'feet', options: FEET },
        { name: 'surface', options: SURFACES },
        { name: 'durationS', range: POSTURAL_DURATION_RANGE_S, step: 10, decimals: 0, unit: 's' },
    ],
    recording: {
        getPlacement: () => 'lowerBack',
        timer: 'countdown',
        stopControl: 'none',
        LiveView,
    },
    ResultDetails: ({ assessment }) => (
        <SignalGate file={assessment}>{(signal) => <SwayCharts signal={signal} />}</SignalGate>
    ),
};
