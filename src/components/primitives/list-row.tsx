import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName, TextVariant } from '@/theme/tokens';

import { Icon } from './icon';
import { useIsLargeText } from './large-text';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
    title: string;
    titleVariant?: TextVariant;
    subtitle?: string;
    icon?: LucideIcon;
    color?: ColorName;
    /** Muted text at the end of the row. */
    value?: string;
    /** A badge at the end of the row. It moves under the title when the text is large. */
    badge?: ReactNode;
    /** A control or an icon at the very end. A pressable row without a badge gets a chevron. */
    accessory?: ReactNode;
}

export function ListRow(props: ListRowProps) {
    const {
        title,
        titleVariant = 'strong',
        subtitle,
        icon,
        color = 'text',
        value,
        badge,
        accessory,
        ...touchable
    } = props;
    const isLargeText = useIsLargeText();
    const hasChevron = touchable.onPress && !badge && accessory === undefined;
    const content = (
        <Row gap={3} style={styles.row}>
            {icon && <Icon icon={icon} size={22} color={color} />}
            <View style={styles.body(isLargeText)}>
                <Column gap={0.5} fill={!isLargeText}>
                    <Text variant={titleVariant} color={color}>
                        {title}
                    </Text>
                    {Boolean(subtitle) && (
                        <Text variant="detail" color="muted">
                            {subtitle}
                        </Text>
                    )}
                </Column>
                {Boolean(value) && <Text color="muted">{value}</Text>}
                {badge}
            </View>
            {hasChevron ? <Icon icon={ChevronRight} color="muted" /> : accessory}
        </Row>
    );
    return touchable.onPress ? <Touchable {...touchable}>{content}</Touchable> : content;
}

/** A row of a metrics table, read out as one element. */
export function ValueRow({ label, value }: { label: string; value: string }) {
    return (
        <View accessible>
            <Row spread gap={3} style={styles.valueRow}>
                <Text color="muted">{label}</Text>
                <Text variant="strong">{value}</Text>
            </Row>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { minHeight: theme.size.pill, paddingVertical: theme.space(3) },
    body: (isStacked: boolean) => ({
        flex: 1,
        flexDirection: isStacked ? 'column' : 'row',
        alignItems: isStacked ? 'flex-start' : 'center',
        gap: theme.space(2),
    }),
    valueRow: { paddingVertical: theme.space(3.5) },
}));
