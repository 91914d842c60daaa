// The library's sheet waits for native layout, and its own mock always shows its children.
import { createContext, use, useEffect, useImperativeHandle, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

export {
    ScrollView as BottomSheetScrollView,
    TextInput as BottomSheetTextInput,
} from 'react-native';

interface ModalProps {
    ref: Ref<{ present(): void; dismiss(): void }>;
    enablePanDownToClose?: boolean;
    onChange?: (index: number) => void;
    onDismiss?: () => void;
    children: ReactNode;
}

const PortalContext = createContext<(sheet: ReactNode) => void>(() => {});

/** As in the library, a sheet renders here, outside the contexts of the screen that opened it. */
export function BottomSheetModalProvider({ children }: { children: ReactNode }) {
    const [sheet, setSheet] = useState<ReactNode>(null);
    return (
        <PortalContext value={setSheet}>
            <View>
                {children}
                {sheet}
            </View>
        </PortalContext>
    );
}

export function BottomSheetModal(props: ModalProps) {
    const { ref, enablePanDownToClose, onChange, onDismiss, children } = props;
    const setSheet = use(PortalContext);
    const [isPresented, setIsPresented] = useState(false);
    const dismiss = () => {
        setIsPresented(false);
        onDismiss?.();
    };
    const present = () => {
        setIsPresented(true);
        onChange?.(0);
    };
    useImperativeHandle(ref, () => ({ present, dismiss }));

    useEffect(() => {
        if (!isPresented) {
            return;
        }
        setSheet(
            <View testID="sheet" onTouchMove={() => enablePanDownToClose && dismiss()}>
                {children}
            </View>,
        );
        return () => setSheet(null);
    });
    return null;
}
