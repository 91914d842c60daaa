import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { getPathAttributes, getTextAttributes } from '@/charts/shapes';
import type { Drawing } from '@/charts/shapes';
import { FONT_FAMILIES } from '@/theme/tokens';

/** The margins of the page and of a card, which give the width until the layout is measured. */
const DEFAULT_HORIZONTAL_MARGIN = 72;

export function useChartWidth() {
    const { width: windowWidth } = useWindowDimensions();
    const [measuredWidth, setMeasuredWidth] = useState(0);
    return {
        width: measuredWidth || windowWidth - DEFAULT_HORIZONTAL_MARGIN,
        onLayout: (event: LayoutChangeEvent) => setMeasuredWidth(event.nativeEvent.layout.width),
    };
}

export function DrawingView({ drawing, children }: { drawing: Drawing; children?: ReactNode }) {
    const { colors } = useUnistyles().theme;
    return (
        <Svg width={drawing.width} height={drawing.height}>
            {drawing.shapes.map((shape, index) =>
                'text' in shape ? (
                    <SvgText
                        key={index}
                        fontFamily={FONT_FAMILIES.medium}
                        {...getTextAttributes(shape, colors)}
                    >
                        {shape.text}
                    </SvgText>
                ) : (
                    <Path key={index} {...getPathAttributes(shape, colors)} />
                ),
            )}
            {children}
        </Svg>
    );
}

interface ChartProps {
    /** What a screen reader says in place of the picture. */
    summary: string;
    draw: (width: number) => Drawing;
}

/** Draws a chart at the width that its parent gives it. */
export function Chart({ summary, draw }: ChartProps) {
    const { width, onLayout } = useChartWidth();
    const drawing = useMemo(() => draw(width), [draw, width]);
    return (
        <View
            accessible
            role="img"
            aria-label={summary}
            onLayout={onLayout}
            style={{ alignItems: 'center' }}
        >
            <DrawingView drawing={drawing} />
        </View>
    );
}
