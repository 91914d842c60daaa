import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import type { ModuleId } from '@/analysis/modules';
import { RoundButton } from '@/components/buttons/round-button';
import { Header } from '@/components/layout/header';
import { Quantity } from '@/components/primitives/quantity';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { goBack } from '@/hooks/navigation';
import { t } from '@/locale';
import { joinParts } from '@/locale/format';

interface ActivityHeaderProps {
    subjectCode: string;
    moduleId: ModuleId;
    time: { value: string; unit: string };
    description: string;
    canClose?: boolean;
    children?: ReactNode;
}

/** The accent-coloured header of a running or just finished test. */
export function ActivityHeader(props: ActivityHeaderProps) {
    const { subjectCode, moduleId, time, description, canClose = true, children } = props;
    const insets = useSafeAreaInsets();
    return (
        <Column style={styles.header(insets.top)}>
            <StatusBar style="dark" />
            <Header
                color="onAccent"
                caption={joinParts(subjectCode, t(`modules.${moduleId}.name`))}
                left={
                    canClose && (
                        <RoundButton
                            icon={X}
                            background="accentRaised"
                            label={t('common.close')}
                            onPress={goBack}
                        />
                    )
                }
            />
            <Column align="center" gap={1} style={styles.body}>
                <Quantity {...time} variant="display" color="onAccent" />
                {description !== '' && (
                    <Text
                        variant="label"
                        color="onAccent"
                        align="center"
                        maxFontSizeMultiplier={1.3}
                    >
                        {description}
                    </Text>
                )}
                {children}
            </Column>
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: (paddingTop: number) => ({
        paddingTop,
        marginBottom: theme.space(3),
        backgroundColor: theme.colors.accent,
        borderBottomLeftRadius: theme.space(9),
        borderBottomRightRadius: theme.space(9),
    }),
    body: {
        paddingHorizontal: theme.space(6),
        paddingBottom: theme.space(5),
        marginTop: -theme.space(1),
    },
}));
