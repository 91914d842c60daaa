import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useIsMountedRef } from '@/hooks/use-is-mounted-ref';
import { t } from '@/locale';

import { useModalSheet } from './sheet-host';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';

interface SheetProps {
    title: string;
    subtitle?: string;
    /** Called after a swipe, a tap on the backdrop or Android back has closed the sheet. */
    onClose: () => void;
    /** Keeps the sheet open while it holds work that closing would lose. */
    isLocked?: boolean;
    children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, isLocked = false, children }: SheetProps) {
    const modalRef = useRef<BottomSheetModal>(null);
    const isMountedRef = useIsMountedRef();
    const hasOpenedRef = useRef(false);
    const { theme } = useUnistyles();
    const insets = useSafeAreaInsets();
    useModalSheet();

    useEffect(() => modalRef.current?.present(), []);

    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            // Dismissing a sheet before it has opened would leave it mounted but invisible.
            if (!isLocked && hasOpenedRef.current) {
                modalRef.current?.dismiss();
            }
            return true;
        });
        return () => subscription.remove();
    }, [isLocked]);

    const renderBackdrop = (props: BottomSheetBackdropProps) => (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            pressBehavior={isLocked ? 'none' : 'close'}
            accessibilityLabel={t('common.close')}
        />
    );

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            stackBehavior="push"
            topInset={insets.top}
            enablePanDownToClose={!isLocked}
            keyboardBlurBehavior="restore"
            // The library also reports the closing animation that follows an unmount.
            onDismiss={() => isMountedRef.current && onClose()}
            onChange={() => (hasOpenedRef.current = true)}
            backdropComponent={renderBackdrop}
            backgroundStyle={{
                backgroundColor: theme.colors.sheet,
                borderRadius: 0,
                borderTopLeftRadius: theme.radius.card,
                borderTopRightRadius: theme.radius.card,
                borderTopWidth: 1,
                borderColor: theme.colors.border,
            }}
            handleIndicatorStyle={{ backgroundColor: theme.colors.figure, width: theme.space(10) }}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <Column
                    gap={3}
                    collapsable={false}
                    onAccessibilityEscape={() => !isLocked && modalRef.current?.dismiss()}
                    style={styles.content(insets.bottom)}
                >
                    <Column gap={1} style={styles.heading}>
                        <Text variant="heading" role="heading">
                            {title}
                        </Text>
                        {Boolean(subtitle) && <Text color="muted">{subtitle}</Text>}
                    </Column>
                    {children}
                </Column>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create((theme) => ({
    content: (bottomInset: number) => ({
        padding: theme.space(4),
        paddingTop: theme.space(2),
        paddingBottom: bottomInset + theme.space(4),
    }),
    heading: { marginHorizontal: theme.space(1), marginBottom: theme.space(1) },
}));
