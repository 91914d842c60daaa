import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Whether the system's text is so large that side-by-side content has to stack. */
export function useIsLargeText(): boolean {
    return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
