import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { goBack } from '@/hooks/navigation';
import { t } from '@/locale';
import type { ColorName } from '@/theme/tokens';

import { RoundButton } from '../buttons/round-button';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

export interface HeaderProps {
    /** Defaults to a back button; pass null for none. */
    left?: ReactNode;
    caption?: string;
    right?: ReactNode;
}

export function Header({ left, caption, right, color }: HeaderProps & { color?: ColorName }) {
    const backButton = <RoundButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />;
    // Takes the place of a missing button, which keeps the caption centred.
    const spacer = <View style={styles.spacer} />;
    return (
        <Row gap={2} style={styles.header}>
            <View style={styles.side('flex-start')}>
                {left === undefined ? backButton : left || spacer}
            </View>
            <Text
                variant="label"
                color={color}
                numberOfLines={1}
                ellipsizeMode="middle"
                maxFontSizeMultiplier={1.3}
            >
                {caption}
            </Text>
            <View style={styles.side('flex-end')}>{right || spacer}</View>
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { minHeight: theme.space(15), paddingHorizontal: theme.space(4) },
    spacer: { width: theme.size.target },
    side: (justifyContent: 'flex-start' | 'flex-end') => ({
        flexGrow: 1,
        flexShrink: 0,

        flexDirection: 'row',
        justifyContent,
        gap: theme.space(2),
    }),
}));
