import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import type { TextInputProps as NativeTextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { FONT_FAMILIES, TEXT_STYLES } from '@/theme/tokens';
import type { ColorName } from '@/theme/tokens';

import { Row } from '../primitives/stack';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
    /** Lets a form move the focus to its first invalid field, which scrolls it into view. */
    ref?: (input: { focus(): void } | null | undefined) => void;
    prefix?: ReactNode;
    suffix?: ReactNode;
    hasError?: boolean;
    isPill?: boolean;
    /** Inside a `Sheet`, which then moves above the keyboard. */
    isInSheet?: boolean;
}

export function TextInput(props: TextInputProps) {
    const { prefix, suffix, hasError, isPill = false, isInSheet, textAlign, ...input } = props;
    const { theme } = useUnistyles();
    const [isFocused, setIsFocused] = useState(false);
    const Input = isInSheet ? BottomSheetTextInput : NativeTextInput;
    const restingBorder = isFocused ? 'accentLine' : 'card';

    return (
        <Row gap={2} style={styles.frame(hasError ? 'high' : restingBorder, isPill)}>
            {prefix}
            <Input
                placeholderTextColor={theme.colors.muted}
                selectionColor={theme.colors.accentLine}
                maxFontSizeMultiplier={TEXT_STYLES.body.maxScale}
                {...input}
                onFocus={() => setIsFocused(true)}
                onBlur={(event) => {
                    setIsFocused(false);
                    input.onBlur?.(event);
                }}
                style={{
                    flex: 1,
                    minWidth: 0,
                    minHeight: theme.space(input.multiline ? 26 : 12),
                    paddingVertical: theme.space(3),
                    outlineWidth: 0,
                    outlineStyle: 'solid',
                    color: theme.colors.text,
                    fontFamily: FONT_FAMILIES[textAlign === 'center' ? 'bold' : 'medium'],
                    fontSize: TEXT_STYLES.body.fontSize,
                    textAlign,
                    verticalAlign: input.multiline ? 'top' : 'middle',
                }}
            />
            {suffix}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    frame: (borderColor: ColorName, isPill: boolean) => ({
        paddingHorizontal: theme.space(isPill ? 0.5 : 3.5),
        borderRadius: isPill ? theme.radius.pill : theme.radius.field,
        borderWidth: 2,
        borderColor: theme.colors[borderColor],
        backgroundColor: theme.colors.card,
    }),
}));
