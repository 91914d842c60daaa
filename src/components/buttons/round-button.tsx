import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';

const ICON_COLORS = {
    card: 'text',
    raised: 'text',
    primary: 'onPrimary',
    accentRaised: 'onAccent',
} satisfies Partial<Record<ColorName, ColorName>>;

interface RoundButtonProps {
    icon: LucideIcon;
    label: string;
    onPress: () => void;
    background?: keyof typeof ICON_COLORS;
    diameter?: number;
    disabled?: boolean;
}

export function RoundButton(props: RoundButtonProps) {
    const { icon, label, background = 'card', diameter = 44, ...touchable } = props;
    return (
        <Touchable aria-label={label} style={styles.circle(background, diameter)} {...touchable}>
            <Icon icon={icon} size={diameter / 2} color={ICON_COLORS[background]} />
        </Touchable>
    );
}

const styles = StyleSheet.create((theme) => ({
    circle: (background: ColorName, diameter: number) => ({
        width: diameter,
        height: diameter,

        borderRadius: theme.radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.colors[background],
    }),
}));
