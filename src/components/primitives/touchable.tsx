import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
    children: ReactNode;
    /** The visible surface. */
    style?: StyleProp<ViewStyle>;
    /** The position within the parent. */
    containerStyle?: StyleProp<ViewStyle>;
    /** Fills a container that its row stretches. Elsewhere Yoga would grow it to the free height. */
    isStretched?: boolean;
}

/** The one pressable of the app. Reanimated skips its animation when motion is reduced. */
export function Touchable({
    children,
    style,
    containerStyle,
    isStretched = false,
    onPressIn,
    ...props
}: TouchableProps) {
    const flexGrow = isStretched ? 1 : 0;
    const pressure = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: 1 - 0.3 * pressure.get(),
        transform: [{ scale: 1 - 0.02 * pressure.get() }],
    }));

    return (
        <Pressable
            role="button"
            style={containerStyle}
            onPressIn={(event) => {
                onPressIn?.(event);
                pressure.set(withTiming(1, { duration: 80 }));
            }}
            onPressOut={() => pressure.set(withTiming(0, { duration: 160 }))}
            {...props}
        >
            <Animated.View style={[{ flexGrow }, animatedStyle]}>
                <View style={[{ flexGrow }, style, props.disabled && styles.disabled]}>
                    {children}
                </View>
            </Animated.View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    disabled: { opacity: 0.35 },
});
