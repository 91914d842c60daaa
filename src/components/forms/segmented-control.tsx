import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import type { ChoiceProps } from './choice-list';
import { useIsLargeText } from '../primitives/large-text';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

interface SegmentsProps<Value> extends ChoiceProps<Value> {
    isChip: boolean;
}

function Segments<Value>({ label, choices, value, onChange, isChip }: SegmentsProps<Value>) {
    const hasEqualWidths = !useIsLargeText() && choices.length === 2;
    // With nothing selected, each segment needs a shape of its own to read as a button.

    const restingColor = value === null && !isChip ? 'page' : 'card';
    return (
        <View role="radiogroup" aria-label={label} style={isChip ? styles.chips : styles.track}>
            {choices.map((choice) => {
                const isSelected = choice.value === value;
                return (
                    <Touchable
                        key={choice.label}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(choice.value)}
                        containerStyle={!isChip && styles.cell(hasEqualWidths ? 0 : 'auto')}
                        style={styles.segment(isSelected ? 'accent' : restingColor, isChip)}
                    >
                        <Text
                            variant="label"
                            align="center"
                            color={isSelected ? 'onAccent' : 'muted'}
                        >
                            {choice.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

/** Two to four options in one pill. They wrap onto further lines when the text is large. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>) {
    return <Segments {...props} isChip={false} />;
}

/** Any number of options in a line that scrolls from edge to edge of the page. */
export function ChipBar<Value>(props: ChoiceProps<Value>) {
    return (
        <View style={styles.fullBleed}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
            >
                <Segments {...props} isChip />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: theme.space(0.5),
        borderRadius: theme.space(6.5),
        backgroundColor: theme.colors.card,
    },
    cell: (flexBasis: 'auto' | 0) => ({
        flexGrow: 1,
        flexBasis,
        maxWidth: '100%',
        padding: theme.space(0.5),
    }),
    fullBleed: { marginHorizontal: -theme.space(4) },
    chips: { flexDirection: 'row', gap: theme.space(1.5), paddingHorizontal: theme.space(4) },
    segment: (background: ColorName, isChip: boolean) => ({
        minHeight: theme.size.target,
        justifyContent: 'center',
        paddingHorizontal: theme.space(isChip ? 3.5 : 1.5),
        borderRadius: theme.space(5.5),
        backgroundColor: theme.colors[background],
    }),
}));
