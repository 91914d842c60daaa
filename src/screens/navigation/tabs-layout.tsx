import { Tabs } from 'expo-router/js-tabs';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { usePendingUploadCount } from '@/hooks/use-upload-queue';
import { t } from '@/locale';

const TABS: { name: string; icon: LucideIcon; label: string }[] = [
    { name: 'index', icon: Users, label: t('tabs.subjects') },
    { name: 'exports', icon: Share, label: t('tabs.exports') },
    { name: 'settings', icon: Settings2, label: t('tabs.settings') },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const pendingCount = usePendingUploadCount();
    return (
        <View style={styles.page}>
            <View role="tablist" style={styles.bar(insets.bottom)}>
                {TABS.map(({ name, icon, label }) => {
                    const isSelected = state.routes[state.index].name === name;
                    const color = isSelected ? 'text' : 'muted';
                    const hasBadge = name === 'exports' && pendingCount > 0;
                    return (
                        <Touchable
                            key={name}
                            role="tab"
                            aria-selected={isSelected}
                            aria-label={
                                hasBadge ? t('tabs.pendingUploads', { count: pendingCount }) : label
                            }
                            onPress={() => navigation.navigate(name)}
                            containerStyle={styles.cell}
                            style={styles.tab}
                        >
                            <Icon icon={icon} size={24} color={color} />
                            <Text variant="tab" color={color}>
                                {label}
                            </Text>
                            {hasBadge && (
                                <View style={styles.badge}>
                                    <Text variant="tab" color="onAccent" align="center">
                                        {pendingCount}
                                    </Text>
                                </View>
                            )}
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

export function TabsLayout() {
    const { theme } = useUnistyles();
    return (
        <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{
                headerShown: false,
                sceneStyle: { backgroundColor: theme.colors.page },
            }}
        >
            {TABS.map(({ name }) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    );
}

const styles = StyleSheet.create((theme) => ({
    page: { backgroundColor: theme.colors.page },
    bar: (bottomInset: number) => ({
        flexDirection: 'row',
        paddingBottom: bottomInset,
        borderTopLeftRadius: theme.radius.card,
        borderTopRightRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    }),
    cell: { flex: 1 },
    tab: {
        alignItems: 'center',
        gap: theme.space(1),
        paddingTop: theme.space(3),
        paddingBottom: theme.space(2),
    },
    badge: {
        position: 'absolute',
        top: theme.space(1.5),
        left: '54%',
        minWidth: theme.space(5),
        paddingHorizontal: theme.space(1),
        paddingVertical: theme.space(0.5),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
}));
