import { useLayoutEffect, useRef } from 'react';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentProps<typeof View> & { index: number };

/**
 * FlashList throws on a late layout event whose index is past the end of a list that has shrunk.
 * This cell gives each event to its current handler, and to none once it has unmounted.
 */
export function ListCell({ index: _index, onLayout, ...props }: ListCellProps) {
    const handlerRef = useRef(onLayout);
    useLayoutEffect(() => {
        handlerRef.current = onLayout;
        return () => (handlerRef.current = undefined);
    }, [onLayout]);
    return <View {...props} onLayout={(event) => handlerRef.current?.(event)} />;
}
