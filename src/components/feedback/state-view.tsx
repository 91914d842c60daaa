import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { t } from '@/locale';
import type { ColorName } from '@/theme/tokens';

import { TONES } from './badge';
import { Icon } from '../primitives/icon';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';

interface StateViewProps {
    icon: LucideIcon;
    title: string;
    message: string;
    isError?: boolean;
    /** Inside a card or a sheet, which has its own padding. */
    isCompact?: boolean;
    /** The action that leads out of the state. */
    children?: ReactNode;
}

/** An empty or error state: what happened, then what to do. */
export function StateView(props: StateViewProps) {
    const { icon, title, message, isError = false, isCompact = false, children } = props;
    const { background, content } = TONES[isError ? 'high' : 'accent'];
    return (
        <Column gap={5} align="center" style={!isCompact && styles.state}>
            <View style={styles.disc(background)}>
                <Icon icon={icon} size={36} color={content} />
            </View>
            <Column gap={2}>
                <Text variant="heading" role="heading" align="center">
                    {title}
                </Text>
                <Text color="muted" align="center">
                    {message}
                </Text>
            </Column>
            {children}
        </Column>
    );
}

export function LoadingView() {
    const { theme } = useUnistyles();
    return (
        <View style={styles.state}>
            <ActivityIndicator aria-label={t('common.loading')} color={theme.colors.muted} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    state: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(10),
    },
    disc: (background: ColorName) => ({
        padding: theme.space(6),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[background],
    }),
}));
