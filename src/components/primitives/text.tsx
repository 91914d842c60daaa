import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FONT_FAMILIES, TEXT_STYLES } from '@/theme/tokens';
import type { ColorName, TextVariant } from '@/theme/tokens';

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'auto' | 'center' | 'right';
}

export function Text({
    variant = 'body',
    color = 'text',
    align = 'auto',
    style,
    ...props
}: TextProps) {
    return (
        <NativeText
            maxFontSizeMultiplier={TEXT_STYLES[variant].maxScale}
            style={[styles.text(variant, color, align), style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, color: ColorName, textAlign: TextProps['align']) => ({
        color: theme.colors[color],
        fontFamily: FONT_FAMILIES[TEXT_STYLES[variant].weight],
        fontSize: TEXT_STYLES[variant].fontSize,
        lineHeight: TEXT_STYLES[variant].lineHeight,
        letterSpacing: TEXT_STYLES[variant].fontSize > 20 ? -0.6 : -0.1,
        fontVariant: variant === 'display' ? ['tabular-nums'] : [],
        textAlign,
        flexShrink: 1,
    }),
}));
