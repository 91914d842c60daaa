import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale';
import type { BadgeLevel } from '@/locale/describe-result';
import type { ColorName } from '@/theme/tokens';

import { Icon } from '../primitives/icon';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

export const TONES = {
    neutral: { background: 'raised', content: 'muted' },
    accent: { background: 'accentTint', content: 'accentLine' },
    low: { background: 'lowTint', content: 'low' },
    moderate: { background: 'moderateTint', content: 'moderate' },
    high: { background: 'highTint', content: 'high' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export interface BadgeStyle {
    icon: LucideIcon;
    tone: keyof typeof TONES;
}

export function Badge({ icon, tone, label }: BadgeStyle & { label: string }) {
    const { background, content } = TONES[tone];
    return (
        <Row gap={1} style={styles.badge(background)}>
            <Icon icon={icon} size={15} color={content} />
            <Text variant="badge" color={content}>
                {label}
            </Text>
        </Row>
    );
}

const RISK_STYLES: Record<BadgeLevel, BadgeStyle> = {
    low: { icon: CircleCheck, tone: 'low' },
    moderate: { icon: CircleAlert, tone: 'moderate' },
    high: { icon: TriangleAlert, tone: 'high' },
    incomplete: { icon: CircleDashed, tone: 'neutral' },
    failed: { icon: CircleSlash, tone: 'neutral' },
    notTested: { icon: Minus, tone: 'neutral' },
};

/** Risk is always shown as colour, icon and word together. */
export function RiskBadge({ level }: { level: BadgeLevel }) {
    return <Badge {...RISK_STYLES[level]} label={t(`levels.${level}`)} />;
}

const styles = StyleSheet.create((theme) => ({
    badge: (background: ColorName) => ({
        backgroundColor: theme.colors[background],
        borderRadius: theme.radius.pill,
        paddingHorizontal: theme.space(2.5),
        paddingVertical: theme.space(1.25),
    }),
}));
