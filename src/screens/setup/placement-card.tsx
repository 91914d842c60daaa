import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ModuleId } from '@/analysis/modules';
import { Card } from '@/components/primitives/card';
import { useIsLargeText } from '@/components/primitives/large-text';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { t } from '@/locale';

import type { Placement } from '../modules/module-view';

const TORSO = 'M27 27h18a9 9 0 0 1 9 9l-3 20 2 16H19l2-16-3-20a9 9 0 0 1 9-9Z';
const LEGS = 'M26.5 70 25.5 116M45.5 70l1 46';
const LEFT_ARM = 'M20 33 12 52 10 70';
const RIGHT_ARMS = {
    lowered: 'M52 33l8 19 2 18',
    raised: 'M52 33l9 20-13 3',
    outstretched: 'M52 33l8 18 7-9',
};

const POSES = {
    lowerBack: { rightArm: RIGHT_ARMS.lowered, phone: { x: 36, y: 60 }, hasBelt: true },
    waist: { rightArm: RIGHT_ARMS.lowered, phone: { x: 36, y: 64 }, hasBelt: true },
    hand: { rightArm: RIGHT_ARMS.raised, phone: { x: 43, y: 51 }, hasBelt: false },
    handedOver: { rightArm: RIGHT_ARMS.raised, phone: { x: 41, y: 47 }, hasBelt: false },
    operator: { rightArm: RIGHT_ARMS.outstretched, phone: { x: 68, y: 33 }, hasBelt: false },
};

function PlacementPicture({ placement }: { placement: Placement }) {
    const { colors } = useUnistyles().theme;
    const { rightArm, phone, hasBelt } = POSES[placement];
    return (
        <View aria-hidden>
            <Svg width={80} height={124} viewBox="-2 0 80 124">
                <Circle cx={36} cy={13} r={10.5} fill={colors.figure} />
                <Path d={TORSO} fill={colors.figure} />
                <G stroke={colors.figure} strokeLinecap="round" strokeLinejoin="round" fill="none">
                    <Path d={LEGS} strokeWidth={14} />
                    <Path d={LEFT_ARM + rightArm} strokeWidth={8} />
                </G>
                {hasBelt && (
                    <Rect
                        x={19}
                        y={phone.y - 2.5}
                        width={34}
                        height={5}
                        rx={1.5}
                        fill={colors.text}
                    />
                )}
                <Rect
                    x={phone.x - 6.5}
                    y={phone.y - 11}
                    width={13}
                    height={22}
                    rx={3}
                    fill={colors.accent}
                    stroke={colors.onAccent}
                    strokeWidth={1.5}
                />
            </Svg>
        </View>
    );
}

export function PlacementCard({
    placement,
    moduleId,
}: {
    placement: Placement;
    moduleId: ModuleId;
}) {
    const isLargeText = useIsLargeText();
    const Stack = isLargeText ? Column : Row;
    const safety = t(`modules.${moduleId}.safety`, { defaultValue: '' });
    return (
        <Card>
            <Stack gap={4} align="center">
                <PlacementPicture placement={placement} />
                <Column gap={1} fill={!isLargeText}>
                    <Text variant="strong">{t(`placements.${placement}.title`)}</Text>
                    <Text variant="detail" color="muted">
                        {t(`placements.${placement}.message`)}
                    </Text>
                    {safety !== '' && (
                        <Text variant="badge" color="accentLine">
                            {safety}
                        </Text>
                    )}
                </Column>
            </Stack>
        </Card>
    );
}
