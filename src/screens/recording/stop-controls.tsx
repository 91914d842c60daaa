import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { t } from '@/locale';
import { getMonotonicTimeS } from '@/recording/sample-collector';

interface StopControlProps {
    disabled: boolean;
    /** `touchedAtS` is the monotonic time at which the finger came down. */
    onStop: (touchedAtS?: number) => void;
}

/** A finger that rests on the control for longer than this is waiting, and its release counts. */
const MAX_TAP_DURATION_S = 0.5;
const MAX_SLIDE_DURATION_S = 1.5;

const KNOB_SIZE = 72;
const TRACK_PADDING = 8;
const REQUIRED_TRAVEL_RATIO = 0.8;

function getTouchTimeS(touchedAtS: number, maxDurationS: number): number | undefined {
    return getMonotonicTimeS() - touchedAtS <= maxDurationS ? touchedAtS : undefined;
}

export function StopButton({ disabled, onStop }: StopControlProps) {
    const touchedAtRef = useRef(-Infinity);
    return (
        <PillButton
            size="large"
            label={t('recording.stop')}
            disabled={disabled}
            onPressIn={() => (touchedAtRef.current = getMonotonicTimeS())}
            onPress={() => onStop(getTouchTimeS(touchedAtRef.current, MAX_TAP_DURATION_S))}
        />
    );
}

/** Stops only when its knob is dragged across, which pressure from a chair back cannot do. */
export function StopSlider({ disabled, onStop }: StopControlProps) {
    const [travel, setTravel] = useState(200);
    const offset = useSharedValue(0);
    const slideStartS = useSharedValue(0);
    const knobStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    const slide = Gesture.Pan()
        .withTestId('stop-slider')
        .runOnJS(true)
        .enabled(!disabled)
        .onStart(() => slideStartS.set(getMonotonicTimeS()))
        .onUpdate(({ translationX }) => offset.set(Math.min(Math.max(translationX, 0), travel)))
        .onEnd(({ translationX }, isSuccessful) => {
            if (isSuccessful && translationX >= REQUIRED_TRAVEL_RATIO * travel) {
                onStop(getTouchTimeS(slideStartS.get(), MAX_SLIDE_DURATION_S));
            }
        })
        .onFinalize(() => offset.set(withTiming(0)));

    return (
        <View
            accessible
            role="button"
            aria-label={t('recording.stop')}
            aria-disabled={disabled}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={() => !disabled && onStop()}
            onLayout={({ nativeEvent }) =>
                setTravel(nativeEvent.layout.width - KNOB_SIZE - 2 * TRACK_PADDING)
            }
            style={styles.track(disabled)}
        >
            <Text variant="heading" align="center" style={styles.label}>
                {t('recording.slideToStop')}
            </Text>
            <GestureDetector gesture={slide}>
                <Animated.View style={knobStyle}>
                    <View style={styles.knob}>
                        <Icon icon={ChevronsRight} size={32} color="onPrimary" />
                    </View>
                </Animated.View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: (isDisabled: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        padding: TRACK_PADDING,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.raised,
        opacity: isDisabled ? 0.35 : 1,
    }),
    label: { position: 'absolute', left: KNOB_SIZE, right: 0, userSelect: 'none' },
    knob: {
        width: KNOB_SIZE,
        height: KNOB_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.primary,
    },
}));
