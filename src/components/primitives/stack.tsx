import { View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface StackProps extends ViewProps {
    /** In spacing units of 4 points. */
    gap?: number;
    align?: ViewStyle['alignItems'];
    /** Takes the remaining space of its parent. */
    fill?: boolean;
}

export function Column({ gap = 0, align = 'stretch', fill = false, style, ...props }: StackProps) {
    return <View style={[styles.stack(gap, align), fill && styles.fill, style]} {...props} />;
}

interface RowProps extends StackProps {
    /** Pushes the children apart, and onto separate lines when they do not fit. */
    spread?: boolean;
}

export function Row({ align = 'center', spread = false, style, ...props }: RowProps) {
    return <Column align={align} style={[styles.row, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
    stack: (gap: number, alignItems: ViewStyle['alignItems']) => ({
        gap: theme.space(gap),
        alignItems,
        maxWidth: '100%',
    }),
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: theme.space(1) },
}));
