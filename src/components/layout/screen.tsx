import { useId } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Header } from './header';
import type { HeaderProps } from './header';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';

export interface ScreenFrameProps extends HeaderProps {
    /** Replaces the standard header. It must keep clear of the top inset itself. */
    header?: ReactNode;
    /** Pinned above the home bar and the keyboard. */
    footer?: ReactNode;
    children: ReactNode;
}

/** Keeps a focused field and its error clear of the keyboard and the footer above it. */
const KEYBOARD_CLEARANCE = 120;

/** Lets the content fade out above the footer, which shows that it scrolls on. */
function FooterFade() {
    const { page } = useUnistyles().theme.colors;
    const gradientId = useId();
    return (
        <View style={styles.fade}>
            <Svg width="100%" height="100%">
                <Defs>
                    <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                        <Stop offset={0} stopColor={page} stopOpacity={0} />
                        <Stop offset={1} stopColor={page} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

/** Header, content and footer, inside the safe area. The content scrolls itself. */
export function ScreenFrame({ header, footer, children, ...headerProps }: ScreenFrameProps) {
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.page(header ? 0 : insets.top)}>
            {header ?? <Header {...headerProps} />}
            <Column fill>{children}</Column>
            {footer && (
                <KeyboardStickyView offset={{ opened: insets.bottom }}>
                    <FooterFade />
                    <Column gap={2} style={styles.footer(insets.bottom)}>
                        {footer}
                    </Column>
                </KeyboardStickyView>
            )}
        </View>
    );
}

export interface PageTitleProps {
    title?: string;
    subtitle?: string;
}

export function PageTitle({ title, subtitle }: PageTitleProps) {
    return title ? (
        <Column gap={1} style={styles.title}>
            <Text variant="title" role="heading">
                {title}
            </Text>
            {Boolean(subtitle) && <Text color="muted">{subtitle}</Text>}
        </Column>
    ) : null;
}

/** A scrolling page with a large title. */
export function Screen({ title, subtitle, children, ...frame }: ScreenFrameProps & PageTitleProps) {
    const insets = useSafeAreaInsets();
    return (
        <ScreenFrame {...frame}>
            <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ flexGrow: 1 }}
            >
                <Column gap={3} style={styles.content(frame.footer ? 0 : insets.bottom)}>
                    <PageTitle title={title} subtitle={subtitle} />
                    {children}
                </Column>
            </KeyboardAwareScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create((theme) => ({
    page: (paddingTop: number) => ({ flex: 1, paddingTop, backgroundColor: theme.colors.page }),
    fade: {
        height: theme.space(4),
        marginTop: -theme.space(4),
        marginBottom: -1,
        pointerEvents: 'none',
    },
    title: { marginBottom: theme.space(1) },
    content: (bottomInset: number) => ({
        flexGrow: 1,
        paddingHorizontal: theme.space(4),
        paddingBottom: bottomInset + theme.space(4),
    }),
    footer: (bottomInset: number) => ({
        backgroundColor: theme.colors.page,
        paddingHorizontal: theme.space(4),
        paddingTop: theme.space(1),
        paddingBottom: Math.max(bottomInset, theme.space(2)) + theme.space(2),
    }),
}));
