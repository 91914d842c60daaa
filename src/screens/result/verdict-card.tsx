import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';

import { getGaugeReading } from '@/charts/gauge';
import { RiskGauge } from '@/components/charts/risk-gauge';
import { RiskBadge } from '@/components/feedback/badge';
import { StateView } from '@/components/feedback/state-view';
import { Card } from '@/components/primitives/card';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { Assessment } from '@/crud/assessments';
import { t } from '@/locale';
import { describeInterpretation, describeOutcome } from '@/locale/describe-result';

/** The gauge and its interpretation, or the reason why the test has no risk level. */
export function VerdictCard({ assessment }: { assessment: Assessment }) {
    const reading = getGaugeReading(assessment);
    const interpretation = describeInterpretation(assessment);

    if (!reading) {
        const isIncomplete = assessment.failureReason === 'incomplete';
        return (
            <Card>
                <StateView
                    isCompact
                    isError={!isIncomplete}
                    icon={isIncomplete ? CircleDashed : CircleSlash}
                    title={describeOutcome(assessment)}
                    message={`${interpretation} ${t('result.noRisk')}`}
                />
            </Card>
        );
    }

    return (
        <Card>
            <Column gap={3} align="center">
                <Column>
                    <RiskGauge reading={reading} />
                    <Text variant="detail" color="muted" align="center">
                        {t('result.score')}
                    </Text>
                </Column>
                <RiskBadge level={reading.level} />
                <Text align="center">{interpretation}</Text>
                <Text variant="detail" color="muted" align="center">
                    {`${t(`modules.${assessment.moduleId}.meaning`)} ${t('result.provisional')}`}
                </Text>
            </Column>
        </Card>
    );
}
