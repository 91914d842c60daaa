import { TEXT_STYLES } from '@/theme/tokens';
import type { ColorName } from '@/theme/tokens';

import { Text } from './text';

const UNIT_VARIANTS = {
    display: 'value',
    score: 'heading',
    title: 'detail',
    value: 'detail',
} as const;

interface QuantityProps {
    value: string;
    unit: string;
    variant?: keyof typeof UNIT_VARIANTS;
    color?: ColorName;
}

/** A large number followed by its small unit. */
export function Quantity({ value, unit, variant = 'value', color }: QuantityProps) {
    // Android applies a nested text's line height to the whole line, which would clip the number.
    const { lineHeight, maxScale } = TEXT_STYLES[variant];
    return (
        <Text variant={variant} color={color}>
            {value}
            <Text
                variant={UNIT_VARIANTS[variant]}
                color={color ?? 'muted'}
                maxFontSizeMultiplier={maxScale}
                style={{ lineHeight }}
            >
                {unit && ` ${unit}`}
            </Text>
        </Text>
    );
}
