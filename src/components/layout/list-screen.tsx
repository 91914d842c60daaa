import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { ListCell } from './list-cell';
import { PageTitle, ScreenFrame } from './screen';
import type { PageTitleProps, ScreenFrameProps } from './screen';
import { GroupItem } from '../primitives/group';
import { Column } from '../primitives/stack';

interface ListScreenProps<Item> extends Omit<ScreenFrameProps, 'children'>, PageTitleProps {
    items: Item[];
    renderItem: (item: Item) => ReactNode;
    emptyState?: ReactElement;
    /** Scrolls with the list, between the title and the first item. */
    children?: ReactNode;
}

/** A page with a large title and a virtualized card of rows. */
export function ListScreen<Item extends { id: string }>(props: ListScreenProps<Item>) {
    const { title, subtitle, items, renderItem, emptyState, children, ...frame } = props;
    const { theme } = useUnistyles();
    const insets = useSafeAreaInsets();
    return (
        <ScreenFrame {...frame}>
            <FlashList
                data={items}
                keyExtractor={(item) => item.id}
                renderItem={({ item, index }) => (
                    <GroupItem index={index} itemCount={items.length}>
                        {renderItem(item)}
                    </GroupItem>
                )}
                ListHeaderComponent={
                    <Column gap={3} style={styles.listHeader}>
                        <PageTitle title={title} subtitle={subtitle} />
                        {children}
                    </Column>
                }
                CellRendererComponent={ListCell}
                ListEmptyComponent={emptyState}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={{
                    paddingHorizontal: theme.space(4),
                    paddingBottom: (frame.footer ? 0 : insets.bottom) + theme.space(4),
                }}
            />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create((theme) => ({
    listHeader: { paddingBottom: theme.space(3) },
}));
