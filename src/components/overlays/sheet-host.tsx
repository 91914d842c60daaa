import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { View } from 'react-native';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Hides the screens from VoiceOver and TalkBack for as long as the calling sheet is mounted. */
export function useModalSheet(): void {
    const setSheetCount = use(SheetCountContext);
    useEffect(() => {
        setSheetCount((count) => count + 1);
        return () => setSheetCount((count) => count - 1);
    }, [setSheetCount]);
}

/** Draws sheets above its children. */
export function SheetHost({ children }: { children: ReactNode }) {
    const [sheetCount, setSheetCount] = useState(0);
    return (
        <BottomSheetModalProvider>
            <View aria-hidden={sheetCount > 0} collapsable={false} style={{ flex: 1 }}>
                <SheetCountContext value={setSheetCount}>{children}</SheetCountContext>
            </View>
        </BottomSheetModalProvider>
    );
}
