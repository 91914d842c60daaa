import { Children } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface GroupItemProps {
    index: number;
    itemCount: number;
    children: ReactNode;
}

/** One row's share of a rounded card, so that a virtualized list looks like a `Group`. */
export function GroupItem({ index, itemCount, children }: GroupItemProps) {
    return (
        <View style={styles.item(index === 0, index === itemCount - 1)}>
            {index > 0 && <View style={styles.divider} />}
            {children}
        </View>
    );
}

/** A card of rows with dividers between them. */
export function Group({ children }: { children: ReactNode }) {
    const rows = Children.toArray(children);
    if (rows.length === 0) {
        return null;
    }
    return (
        <View>
            {Children.map(rows, (row, index) => (
                <GroupItem index={index} itemCount={rows.length}>
                    {row}
                </GroupItem>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    item: (isFirst: boolean, isLast: boolean) => ({
        backgroundColor: theme.colors.card,
        paddingHorizontal: theme.space(5),
        paddingTop: isFirst ? theme.space(1) : 0,
        paddingBottom: isLast ? theme.space(1) : 0,
        borderTopLeftRadius: isFirst ? theme.radius.card : 0,
        borderTopRightRadius: isFirst ? theme.radius.card : 0,
        borderBottomLeftRadius: isLast ? theme.radius.card : 0,
        borderBottomRightRadius: isLast ? theme.radius.card : 0,
    }),
    divider: { height: 1, backgroundColor: theme.colors.border },
}));
