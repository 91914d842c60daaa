import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { drawGaugeBands, drawGaugeMarker, getGaugeAngleRad } from '@/charts/gauge';
import type { GaugeReading } from '@/charts/gauge';
import { t } from '@/locale';

import { DrawingView } from './chart';
import { Text } from '../primitives/text';

const WIDTH = 236;

export function RiskGauge({ reading }: { reading: GaugeReading }) {
    const score = Math.round(reading.score);
    const angleRad = useSharedValue(0);
    const markerStyle = useAnimatedStyle(() => ({
        position: 'absolute',
        width: WIDTH,
        height: WIDTH,
        transform: [{ rotate: `${angleRad.get()}rad` }],
    }));

    useEffect(() => {
        const timing = { duration: 900, easing: Easing.out(Easing.cubic) };
        angleRad.set(withTiming(getGaugeAngleRad(reading.score), timing));
    }, [angleRad, reading.score]);

    return (
        <View
            accessible
            role="img"
            aria-label={t('charts.gauge', { score, level: t(`levels.${reading.level}`) })}
            style={styles.gauge}
        >
            <DrawingView drawing={drawGaugeBands(reading, WIDTH)} />
            <Animated.View style={markerStyle}>
                <DrawingView drawing={drawGaugeMarker(0, WIDTH)} />
            </Animated.View>
            <Text variant="score" align="center" style={styles.score}>
                {score}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    gauge: { width: WIDTH, alignSelf: 'center', pointerEvents: 'none', overflow: 'hidden' },
    score: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
