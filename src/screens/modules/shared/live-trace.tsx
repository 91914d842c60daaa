import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { runToCompletion } from '@/analysis/computation';
import { findLowerBound, sliceSamples } from '@/analysis/samples';
import { prepareSignal } from '@/analysis/signal/prepare';
import { drawLineChart } from '@/charts/line-chart';
import { createVerticalChart } from '@/charts/signal-chart';
import { Chart } from '@/components/charts/chart';
import { Card } from '@/components/primitives/card';
import { t } from '@/locale';
import { useRecordingStore } from '@/stores/recording';

const WINDOW_S = 6;
const SCREEN_HEIGHT_RATIO = 0.25;

/** The last seconds of the running test. */
export const LiveTrace = memo(function LiveTrace() {
    const samples = useRecordingStore((state) => state.samples);
    const height = SCREEN_HEIGHT_RATIO * useWindowDimensions().height;
    const endS = Math.max(samples.t.at(-1) ?? 0, WINDOW_S);
    const recentSamples = sliceSamples(samples, findLowerBound(samples.t, endS - WINDOW_S));
    const { signal } = runToCompletion(prepareSignal(recentSamples));
    const chart = createVerticalChart(signal, [endS - WINDOW_S, endS]);
    return (
        <Card title={t('charts.vertical')} caption={t('units.mps2')}>
            <Chart
                summary={t('charts.liveSummary')}
                draw={(width) => drawLineChart(chart, width, height)}
            />
        </Card>
    );
});
