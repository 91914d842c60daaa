import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import type { PreparedSignal } from '@/analysis/signal/prepare';
import { drawLineChart } from '@/charts/line-chart';
import type { LineChart } from '@/charts/line-chart';
import { createVerticalChart, getSignalEndS } from '@/charts/signal-chart';
import { RoundButton } from '@/components/buttons/round-button';
import { Chart } from '@/components/charts/chart';
import { Card } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { AssessmentFile } from '@/crud/assessments';
import { t } from '@/locale';

import { SignalGate } from './signal-gate';

interface SignalChartProps extends Pick<LineChart, 'markerXs' | 'regions'> {
    /** A longer recording is shown in equal pages, so that single steps stay visible. */
    maxPageS?: number;
    note?: string;
}

function SignalChart({
    signal,
    maxPageS = Infinity,
    note,
    ...marks
}: SignalChartProps & { signal: PreparedSignal }) {
    const [pageIndex, setPageIndex] = useState(0);
    const totalS = getSignalEndS(signal);
    const pageCount = Math.max(Math.ceil(totalS / maxPageS), 1);
    const windowS: [number, number] = [
        (totalS * pageIndex) / pageCount,
        (totalS * (pageIndex + 1)) / pageCount,
    ];
    const [startS, endS] = windowS.map(Math.round);

    return (
        <Card title={t('charts.vertical')} caption={t('units.mps2')}>
            <Chart
                summary={t('charts.verticalSummary', { startS, endS })}
                draw={(width) =>
                    drawLineChart({ ...createVerticalChart(signal, windowS), ...marks }, width)
                }
            />
            {pageCount > 1 && (
                <Row gap={2}>
                    <RoundButton
                        icon={ChevronLeft}
                        background="raised"
                        label={t('charts.earlier')}
                        disabled={pageIndex === 0}
                        onPress={() => setPageIndex(pageIndex - 1)}
                    />
                    <Column fill>
                        <Text variant="label" align="center">
                            {t('charts.window', { startS, endS, totalS: Math.round(totalS) })}
                        </Text>
                    </Column>
                    <RoundButton
                        icon={ChevronRight}
                        background="raised"
                        label={t('charts.later')}
                        disabled={pageIndex === pageCount - 1}
                        onPress={() => setPageIndex(pageIndex + 1)}
                    />
                </Row>
            )}
            {note && (
                <Text variant="detail" color="muted">
                    {note}
                </Text>
            )}
        </Card>
    );
}

/** The vertical acceleration of a saved recording. */
export function SignalCard({ file, ...chart }: SignalChartProps & { file: AssessmentFile }) {
    return (
        <SignalGate file={file}>
            {(signal) => <SignalChart signal={signal} {...chart} />}
        </SignalGate>
    );
}
