import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getModule } from '@/analysis/modules';
import { drawTrendChart, findNearestPoint } from '@/charts/trend-chart';
import type { Trend } from '@/charts/trend-chart';
import { DrawingView, useChartWidth } from '@/components/charts/chart';
import { Card } from '@/components/primitives/card';
import { Quantity } from '@/components/primitives/quantity';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { getResultPath } from '@/hooks/navigation';
import { t } from '@/locale';
import { describeOutcome, describeSeries, getMetricLabel } from '@/locale/describe-result';
import { formatDate, formatNumber, getUnit, joinParts } from '@/locale/format';

const CHART_HEIGHT = 230;
const TAP_RADIUS = 32;

export function TrendCard({ trend }: { trend: Trend }) {
    const { entries } = trend;
    const latest = entries[entries.length - 1];
    const { primaryMetric } = getModule(latest.moduleId);
    const metricLabel = getMetricLabel(latest.moduleId, primaryMetric);
    const { width, onLayout } = useChartWidth();
    const drawing = useMemo(() => drawTrendChart(trend, width, CHART_HEIGHT), [trend, width]);

    const tap = Gesture.Tap()
        .withTestId('trend-chart')
        .runOnJS(true)
        .onEnd(({ x, y }) => {
            const index = findNearestPoint(drawing.points, [x, y], TAP_RADIUS);
            if (index >= 0) {
                router.navigate(getResultPath(entries[index].id));
            }
        });

    return (
        <Card>
            <Column accessible>
                <Text variant="detail" color="muted">
                    {joinParts(metricLabel, describeSeries(latest), formatDate(latest.startedAt))}
                </Text>
                <Quantity
                    variant="title"
                    value={formatNumber(latest.primaryValue, primaryMetric)}
                    unit={getUnit(primaryMetric)}
                />
            </Column>
            <GestureDetector gesture={tap} touchAction="pan-y">
                <View
                    accessible
                    role="img"
                    aria-label={t('progress.summary', {
                        count: entries.length,
                        metric: metricLabel,
                        first: describeOutcome(entries[0]),
                        last: describeOutcome(latest),
                    })}
                    onLayout={onLayout}
                >
                    <DrawingView drawing={drawing} />
                </View>
            </GestureDetector>
            <Text variant="detail" color="muted">
                {[
                    t(entries.length > 1 ? 'progress.tapHint' : 'progress.single'),
                    ...(trend.fallDates.length > 0 ? [t('progress.fallLegend')] : []),
                ].join(' ')}
            </Text>
        </Card>
    );
}
