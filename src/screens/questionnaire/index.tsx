import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native-unistyles';

import { ABC_ITEM_COUNT } from '@/analysis/modules/abc';
import { PillButton } from '@/components/buttons/pill-button';
import { RoundButton } from '@/components/buttons/round-button';
import { useAnnouncement } from '@/components/feedback/notice';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { SubjectGate } from '@/components/feedback/subject-gate';
import { Screen } from '@/components/layout/screen';
import { Footnote } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { goBack } from '@/hooks/navigation';
import { t } from '@/locale';

import { ConfidenceInput } from './confidence-input';
import { useQuestionnaire } from './use-questionnaire';

function Questionnaire({ subjectId }: { subjectId: string }) {
    const questionnaire = useQuestionnaire(subjectId);
    const { itemIndex, value, goPrevious } = questionnaire;
    const { prompt } = t('abcPrompts.items', { returnObjects: true })[itemIndex];
    const position = t('questionnaire.position', { number: itemIndex + 1, total: ABC_ITEM_COUNT });
    useAnnouncement(`${position}. ${t('abcPrompts.stem')} ${prompt}`);

    return (
        <Screen
            left={<RoundButton icon={X} label={t('common.close')} onPress={goBack} />}
            caption={position}
            right={
                <PillButton
                    variant="plain"
                    size="small"
                    label={t(value === null ? 'questionnaire.skip' : 'questionnaire.clear')}
                    onPress={
                        value === null ? questionnaire.goNext : () => questionnaire.setValue(null)
                    }
                />
            }
            footer={
                <Row gap={2}>
                    <PillButton
                        variant="secondary"
                        label={t('common.back')}
                        disabled={!goPrevious}
                        onPress={goPrevious}
                        containerStyle={styles.back}
                    />
                    <Column fill>
                        <PillButton
                            label={t(
                                questionnaire.isLastItem
                                    ? 'questionnaire.finish'
                                    : 'questionnaire.next',
                            )}
                            disabled={value === null}

                            onPress={questionnaire.goNext}
                        />
                    </Column>
                </Row>
            }
        >
            <ProgressBar label={position} progress={(itemIndex + 1) / ABC_ITEM_COUNT} />
            <Column gap={2} style={styles.question}>
                <Text variant="lead" color="muted">
                    {t('abcPrompts.stem')}
                </Text>
                <Text variant="value" role="heading">
                    {prompt}
                </Text>
            </Column>
            <ConfidenceInput key={itemIndex} value={value} onChange={questionnaire.setValue} />
            <Footnote>{t('abcPrompts.guidance')}</Footnote>
        </Screen>
    );
}

export function QuestionnaireScreen() {
    return <SubjectGate>{({ subject }) => <Questionnaire subjectId={subject.id} />}</SubjectGate>;
}

const styles = StyleSheet.create((theme) => ({
    // Takes the free height, so the controls stay in one place from page to page.
    question: { flexGrow: 1, paddingVertical: theme.space(2) },
    back: { minWidth: '32%' },
}));
