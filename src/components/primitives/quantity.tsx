import type { ColorName, TextVariant } from '@/theme/tokens';

import { Text } from './text';

interface QuantityProps {
    value: string;
    unit: string;
    variant?: TextVariant;
    color?: ColorName;
}

/** A large number followed by its small unit. */
export function Quantity({ value, unit, variant = 'value', color }: QuantityProps) {
    return (
        <Text variant={variant} color={color}>
            {value}
            {unit !== '' && (
                <Text variant={variant === 'display' ? 'value' : 'detail'} color={color ?? 'muted'}>
                    {` ${unit}`}
                </Text>
            )}
        </Text>
    );
}
