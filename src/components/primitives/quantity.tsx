import type { ColorName } from '@/theme/tokens';

import { Row } from './stack';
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

/** A large number and its small unit. Nested in one text, Android would clip the number. */
export function Quantity({ value, unit, variant = 'value', color }: QuantityProps) {
    return (
        <Row
            accessible
            aria-label={`${value} ${unit}`.trim()}
            gap={1}
            align="baseline"
            style={{ flexWrap: 'wrap' }}
        >
            <Text variant={variant} color={color}>
                {value}
            </Text>
            {unit !== '' && (
                <Text
                    variant={UNIT_VARIANTS[variant]}
                    color={color ?? 'muted'}
                    maxFontSizeMultiplier={1.3}
                >
                    {unit}
                </Text>
            )}
        </Row>
    );
}
