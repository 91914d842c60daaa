import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { ABC_ANSWER_SCALE } from '@/analysis/modules/abc';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { Card } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { listAnswers } from '@/crud/abc-answers';
import type { Assessment } from '@/crud/assessments';
import { useStoredQuery } from '@/hooks/use-stored-query';
import { t } from '@/locale';
import { appendUnit, joinParts } from '@/locale/format';

import type { ModuleView } from './module-view';

function ResultDetails({ assessment: { id } }: { assessment: Assessment }) {
    const { data: answers = [] } = useStoredQuery(['answers', id], ({ database }) =>
        listAnswers(database, id),
    );
    const items = t('abcPrompts.items', { returnObjects: true });
    const values = answers.filter((value) => value !== null);
    const lowestValue = Math.min(...values);
    const hasSpread = lowestValue < Math.max(...values);

    return (
        <Card title={t('modules.abc.activities')}>
            {answers.map((value, index) => {
                const { topic } = items[index];
                const isLowest = hasSpread && value === lowestValue;
                const text =
                    value === null
                        ? t('modules.abc.skipped')
                        : joinParts(
                              isLowest && t('modules.abc.lowest'),
                              appendUnit(value, t('units.percent')),
                          );
                return (
                    <Column key={topic} gap={1} accessible aria-label={joinParts(topic, text)}>
                        <Row spread gap={2}>
                            <Text variant="detail" color={value === null ? 'muted' : 'text'}>
                                {topic}
                            </Text>
                            <Text variant="badge" color={value === null ? 'muted' : 'text'}>
                                {text}
                            </Text>
                        </Row>
                        <Column aria-hidden>
                            <ProgressBar
                                label={topic}
                                progress={(value ?? 0) / ABC_ANSWER_SCALE.max}
                                color={isLowest ? 'text' : 'accent'}
                            />
                        </Column>
                    </Column>
                );
            })}
        </Card>
    );
}

export const abcView: ModuleView = {
    icon: ClipboardList,
    section: 'core',
    setupFields: [],
    ResultDetails,
};
