import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { ABC_ANSWER_SCALE } from '@/analysis/modules/abc';
import { RoundButton } from '@/components/buttons/round-button';
import { Card } from '@/components/primitives/card';
import { Quantity } from '@/components/primitives/quantity';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { TEXT_STYLES } from '@/theme/tokens';

interface ConfidenceInputProps {
    /** Null until the subject has set a value. */
    value: number | null;
    onChange: (value: number) => void;
}

const { min, max, step } = ABC_ANSWER_SCALE;
const MIDPOINT = (min + max) / 2;
const BUTTON_DIAMETER = 56;
const THUMB_SIZE = 36;

export function ConfidenceInput({ value, onChange }: ConfidenceInputProps) {
    const { colors } = useUnistyles().theme;
    const { feedback } = useServices();

    const setValue = (nextValue: number) => {
        if (nextValue !== value) {
            feedback.vibrate('selection');
            onChange(nextValue);
        }
    };
    // The first press of either button sets the midpoint, where the slider rests.
    const stepValue = (difference: number) =>
        setValue(value === null ? MIDPOINT : value + difference);

    return (
        <Card>
            <Row gap={1}>
                <RoundButton
                    icon={Minus}
                    background="raised"
                    diameter={BUTTON_DIAMETER}
                    label={t('common.decrease')}
                    disabled={value === min}
                    onPress={() => stepValue(-step)}
                />
                <Column fill align="center" aria-live="polite" style={styles.readout}>
                    {value === null ? (
                        <Text
                            variant="label"
                            color="muted"
                            align="center"
                            maxFontSizeMultiplier={1.3}
                        >
                            {t('questionnaire.unanswered')}
                        </Text>
                    ) : (
                        <Quantity
                            variant="score"
                            color="text"
                            value={String(value)}
                            unit={t('units.percent')}
                        />
                    )}
                </Column>
                <RoundButton
                    icon={Plus}
                    background="raised"
                    diameter={BUTTON_DIAMETER}
                    label={t('common.increase')}
                    disabled={value === max}
                    onPress={() => stepValue(step)}
                />
            </Row>
            <Slider
                accessibilityLabel={t('questionnaire.slider')}
                tapToSeek
                minimumValue={min}
                maximumValue={max}
                step={step}
                value={value ?? MIDPOINT}
                onValueChange={setValue}
                onSlidingComplete={setValue}
                thumbSize={THUMB_SIZE}
                thumbTintColor={value === null ? colors.figure : colors.text}
                minimumTrackTintColor={value === null ? colors.grid : colors.accent}
                maximumTrackTintColor={colors.grid}
                style={{ height: 56 }}
            />
            <Row spread gap={2}>
                <Text color="muted">{t('abcPrompts.minimumLabel')}</Text>
                <Text color="muted">{t('abcPrompts.maximumLabel')}</Text>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    // As high with the hint as with a number, so the buttons do not move under a finger.
    readout: { minHeight: TEXT_STYLES.score.lineHeight, justifyContent: 'center' },
});
