import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { useIsMountedRef } from '@/hooks/use-is-mounted-ref';

/** FlashList throws on a layout event that arrives after its row was removed, so this drops it. */
export function ListCell({
    index: _index,
    onLayout,
    ...props
}: ComponentProps<typeof View> & { index: number }) {
    const isMountedRef = useIsMountedRef();
    return <View {...props} onLayout={(event) => isMountedRef.current && onLayout?.(event)} />;
}
