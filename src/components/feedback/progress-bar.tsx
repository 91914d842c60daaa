import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

interface ProgressBarProps {
    /** From 0 to 1. */
    progress: number;
    label: string;
    color?: ColorName;
    trackColor?: ColorName;
}

export function ProgressBar(props: ProgressBarProps) {
    const { progress, label, color = 'accent', trackColor = 'raised' } = props;
    const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.bar(trackColor)}
        >
            <View style={[styles.bar(color), { width: `${percent}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: (color: ColorName) => ({
        height: theme.space(2),
        alignSelf: 'stretch',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[color],
    }),
}));
