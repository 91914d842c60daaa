import { ProgressBar } from '@/components/feedback/progress-bar';
import { Card } from '@/components/primitives/card';
import { Group } from '@/components/primitives/group';
import { ValueRow } from '@/components/primitives/list-row';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { t } from '@/locale';
import { formatSeconds } from '@/locale/format';

/** Faster than a fit young adult completes either test. */
const MIN_PLAUSIBLE_DURATION_S = 4;

/** The recording screen of a test that ends in a chair. */
export const TRANSFER_RECORDING = {
    getPlacement: () => 'lowerBack' as const,
    timer: 'stopwatch',
    stopControl: 'slider',
    endsSeated: true,
    getStopWarning: ({ durationS = Infinity }: { durationS?: number }) =>
        durationS < MIN_PLAUSIBLE_DURATION_S
            ? t('review.tooQuick', { duration: formatSeconds(durationS) })
            : null,
} as const;

interface StageCardProps {
    label: string;
    value: string;
    progress: number;
}

/** How far the subject has come in the running test. */
export function StageCard({ label, value, progress }: StageCardProps) {
    return (
        <Card>
            <Row spread accessible>
                <Text color="muted">{label}</Text>
                <Text variant="value">{value}</Text>
            </Row>
            <ProgressBar label={label} progress={progress} />
        </Card>
    );
}

interface TransferTimesProps {
    timedBy: 'phone' | 'operator' | undefined;
    intervals: { label: string; durationS: number }[];
}

/** What ended the test, and the time of each of its parts. */
export function TransferTimes({ timedBy, intervals }: TransferTimesProps) {
    return (
        <Group>
            {intervals.map(({ label, durationS }) => (
                <ValueRow key={label} label={label} value={formatSeconds(durationS)} />
            ))}
            {timedBy && (
                <ValueRow
                    label={t('result.timedBy.label')}
                    value={t(`result.timedBy.${timedBy}`)}
                />
            )}
        </Group>
    );
}
