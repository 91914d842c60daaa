import { StyleSheet } from 'react-native-unistyles';

import { RiskBadge } from '@/components/feedback/badge';
import { Card } from '@/components/primitives/card';
import { useIsLargeText } from '@/components/primitives/large-text';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { SubjectRecord } from '@/crud/subject-record';
import { t } from '@/locale';
import { describeOverallRisk } from '@/locale/describe-history';
import { capitalizeText } from '@/locale/format';

export function OverallCard({ record }: { record: SubjectRecord }) {
    const isLargeText = useIsLargeText();
    const { level, reasons, fallCount } = describeOverallRisk(record);
    return (
        <Card>
            <Row spread gap={2}>
                <Column gap={0.5}>
                    <Text variant="strong" role="heading">
                        {t('overall.title')}
                    </Text>
                    <Text variant="detail" color="muted">
                        {fallCount}
                    </Text>
                </Column>
                <RiskBadge level={level} />
            </Row>
            <Column gap={1.5} style={styles.reasons}>
                {reasons.map(({ finding, date }) => (
                    <Row
                        key={finding}
                        spread
                        gap={3}
                        align="flex-start"
                        accessible
                        style={!isLargeText && styles.oneLine}
                    >
                        <Text variant="detail">{finding}</Text>
                        {date && (
                            <Text
                                variant="detail"
                                color="muted"
                                align="right"
                                style={!isLargeText && styles.date}
                            >
                                {capitalizeText(date)}
                            </Text>
                        )}
                    </Row>
                ))}
            </Column>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    oneLine: { flexWrap: 'nowrap' },
    date: { flexShrink: 0, maxWidth: '45%' },
    reasons: { paddingTop: theme.space(3), borderTopWidth: 1, borderColor: theme.colors.border },
}));
