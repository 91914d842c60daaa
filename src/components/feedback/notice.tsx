import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { TONES } from './badge';
import { Icon } from '../primitives/icon';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

/** Has the screen reader speak a message when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}

interface NoticeProps {
    message: string;
    isError?: boolean;
    icon?: LucideIcon;
}

export function Notice({ message, isError = false, icon }: NoticeProps) {
    const { background, content } = TONES[isError ? 'high' : 'accent'];
    useAnnouncement(isError ? message : undefined);
    return (
        <Row gap={3} align="flex-start" style={styles.notice(background)}>
            <Icon icon={icon ?? (isError ? TriangleAlert : Info)} color={content} />
            <Text variant="detail" role={isError ? 'alert' : undefined}>
                {message}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    notice: (background: ColorName) => ({
        backgroundColor: theme.colors[background],
        borderRadius: theme.radius.field,
        padding: theme.space(4),
    }),
}));
