import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import type { TouchableProps } from '../primitives/touchable';

const COLORS = {
    primary: { background: 'primary', content: 'onPrimary' },
    secondary: { background: 'raised', content: 'text' },
    plain: { background: null, content: 'text' },
    destructive: { background: null, content: 'high' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

const HEIGHTS = { small: 44, regular: 56, large: 96 };

interface PillButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
    label: string;
    variant?: keyof typeof COLORS;
    size?: keyof typeof HEIGHTS;
    icon?: LucideIcon;
    isBusy?: boolean;
}

export function PillButton(props: PillButtonProps) {
    const { label, variant = 'primary', size = 'regular', icon, isBusy, ...touchable } = props;
    const { theme } = useUnistyles();
    const { background, content } = COLORS[variant];
    return (
        <Touchable aria-busy={isBusy} style={styles.pill(background, HEIGHTS[size])} {...touchable}>
            {isBusy && <ActivityIndicator color={theme.colors[content]} />}
            {icon && !isBusy && <Icon icon={icon} color={content} />}
            <Text
                variant={({ small: 'label', regular: 'strong', large: 'value' } as const)[size]}
                color={content}
                align="center"
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create((theme) => ({
    pill: (background: ColorName | null, minHeight: number) => ({
        minHeight,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(2),
        borderRadius: minHeight / 2,
        backgroundColor: background ? theme.colors[background] : 'transparent',
    }),
}));
