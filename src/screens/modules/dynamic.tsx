import Activity from 'lucide-react-native/icons/activity';

import type { LiveSteps } from '@/analysis/gait/live-steps';
import { GAIT_METRICS } from '@/analysis/gait/results';
import {
    DIVERGENCE_LAG_STRIDES,
    fitDivergenceCurve,
    WINDOW_STRIDE_COUNT,
} from '@/analysis/lyapunov/gait-exponent';
import { DYNAMIC_DURATION_RANGE_S, dynamicModule } from '@/analysis/modules/dynamic';
import type { DynamicParams, DynamicResults } from '@/analysis/modules/dynamic';
import { drawLineChart } from '@/charts/line-chart';
import type { LineChart } from '@/charts/line-chart';
import { Chart } from '@/components/charts/chart';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { Card } from '@/components/primitives/card';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { t } from '@/locale';
import { formatMetric } from '@/locale/format';

import type { ModuleView } from './module-view';
import { GaitDetails } from './shared/gait-details';
import { LiveTrace } from './shared/live-trace';
import { WALKING_AID_FIELD } from './shared/walking-aid-field';

function LiveView({ values }: { values: LiveSteps | null }) {
    const strideCount = values?.longestRunStrideCount ?? 0;
    const runText =
        strideCount < WINDOW_STRIDE_COUNT
            ? t('modules.dynamic.runProgress', { strideCount, requiredCount: WINDOW_STRIDE_COUNT })
            : t('modules.dynamic.runComplete', { strideCount });
    return (
        <>
            <Card>
                <Row spread accessible>
                    <Text color="muted">{t('modules.dynamic.stepEstimate')}</Text>
                    <Text variant="value">{values?.stepCount ?? 0}</Text>
                </Row>
                <Row spread gap={2} accessible>
                    <Text color="muted">{t('modules.dynamic.longestRun')}</Text>
                    <Text variant="label">{runText}</Text>
                </Row>
                <ProgressBar
                    label={t('modules.dynamic.longestRun')}
                    progress={strideCount / WINDOW_STRIDE_COUNT}
                />
            </Card>
            <LiveTrace />
        </>
    );
}

function DivergenceCard({ curve }: { curve: number[] }) {
    const { slope, intercept } = fitDivergenceCurve(curve);
    const endX = (curve.length - 1) * DIVERGENCE_LAG_STRIDES;
    const chart: LineChart = {
        series: [
            { values: curve, startX: 0, stepX: DIVERGENCE_LAG_STRIDES },
            {
                values: [intercept, intercept + slope * endX],
                startX: 0,
                stepX: endX,
                color: 'text',
                isDashed: true,
            },
        ],
        xDomain: [0, endX],
        xUnit: '',
    };
    const exponent = formatMetric(slope, dynamicModule.primaryMetric);
    return (
        <Card title={t('modules.dynamic.divergence')} caption={t('modules.dynamic.divergenceUnit')}>
            <Chart
                summary={t('modules.dynamic.divergenceSummary', { exponent })}
                draw={(width) => drawLineChart(chart, width)}
            />
            <Text variant="detail" color="muted">
                {t('modules.dynamic.divergenceNote')}
            </Text>
        </Card>
    );
}

export const dynamicView: ModuleView<DynamicParams, DynamicResults, LiveSteps> = {
    icon: Activity,
    section: 'core',
    setupFields: [
        { name: 'durationS', range: DYNAMIC_DURATION_RANGE_S, step: 30, decimals: 0, unit: 's' },
        WALKING_AID_FIELD,
    ],
    recording: {
        getPlacement: () => 'lowerBack',
        timer: 'countdown',
        stopControl: 'button',
        LiveView,
    },
    detailMetrics: GAIT_METRICS,
    ResultDetails: ({ assessment }) => (
        <>
            {assessment.results.divergenceCurve && (
                <DivergenceCard curve={assessment.results.divergenceCurve} />
            )}
            <GaitDetails assessment={assessment} metrics={GAIT_METRICS} />
        </>
    ),
};
