import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from './large-text';
import { Touchable } from './touchable';

export function TileGrid({ children }: { children: ReactNode }) {
    return <View style={styles.grid}>{children}</View>;
}

interface TileProps {
    /** Tiles per line at normal text size. Large text gives each tile a line of its own. */
    columnCount?: 2 | 3;
    onPress?: () => void;
    label?: string;
    children: ReactNode;
}

export function Tile({ columnCount = 2, onPress, label, children }: TileProps) {
    const cell = styles.cell(useIsLargeText() ? 1 : columnCount);
    const surface = styles.surface(columnCount);
    return onPress ? (
        <Touchable
            isStretched
            aria-label={label}
            onPress={onPress}
            containerStyle={cell}
            style={surface}
        >
            {children}
        </Touchable>
    ) : (
        <View accessible aria-label={label} style={[cell, surface]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(3) },
    cell: (columnCount: number) => ({ flexGrow: 1, flexBasis: `${85 / columnCount}%` }),
    surface: (columnCount: number) => ({
        backgroundColor: theme.colors.card,
        borderRadius: columnCount === 2 ? theme.radius.card : theme.space(6),
        padding: theme.space(columnCount === 2 ? 4.5 : 3),
        gap: theme.space(1),
    }),
}));
