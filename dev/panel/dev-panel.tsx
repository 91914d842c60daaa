import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { SectionTitle } from '@/components/primitives/card';
import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { openDatabase } from '@/db/database';
import type { AppServices } from '@/db/database';

import { loadDemoSubjects, loadLongRecord } from '../demo';
import type { DevEnvironment } from '../environment';
import { FaultSwitches } from './fault-switches';
import { SignalPicker } from './signal-picker';

export type LaunchFault = 'startup' | 'render';

interface DevPanelProps {
    environment: DevEnvironment;
    onRestart: (fault?: LaunchFault) => void;
}

/** A tab at the screen's edge that opens the panel. The panel stays mounted to keep its choices. */
export function DevPanel({ environment, onRestart }: DevPanelProps) {
    const [isOpen, setIsOpen] = useState(false);
    const [isLoading, setIsLoading] = useState(false);

    const restartApp = (fault?: LaunchFault) => {
        onRestart(fault);
        setIsOpen(false);
    };
    const loadData = async (load: (services: AppServices) => Promise<void>) => {
        setIsLoading(true);
        const services = await environment.createServices();
        await load({ ...services, database: await openDatabase(services.sqlite) }).finally(() =>
            setIsLoading(false),
        );
        restartApp();
    };

    return (
        <>
            <Pressable
                role="button"
                aria-label="Open dev panel"
                onPress={() => setIsOpen(true)}
                style={styles.tab}
            >
                <Text variant="tab" color="onAccent" align="center">
                    {'D\nE\nV'}
                </Text>
            </Pressable>
            <View style={styles.panel(isOpen)}>
                <ScrollView>
                    <Column gap={3}>
                        <SectionTitle>Data</SectionTitle>
                        <Group>
                            <ListRow
                                title="Load demo subjects"
                                disabled={isLoading}
                                onPress={() => loadData(loadDemoSubjects)}
                            />
                            <ListRow
                                title="Load a long record"
                                disabled={isLoading}
                                onPress={() => loadData(loadLongRecord)}
                            />
                            <ListRow
                                title="Reset all data"
                                color="high"
                                onPress={environment.resetData}
                            />
                        </Group>
                        <SectionTitle>Faults</SectionTitle>
                        <FaultSwitches faults={environment.faults} />
                        <Group>
                            <ListRow title="Restart" onPress={() => restartApp()} />
                            <ListRow
                                title="Restart with a start-up failure"
                                onPress={() => restartApp('startup')}
                            />
                            <ListRow
                                title="Restart with a render error"
                                onPress={() => restartApp('render')}
                            />
                        </Group>
                        <SectionTitle>Sensor signal</SectionTitle>
                        <SignalPicker environment={environment} />
                    </Column>
                </ScrollView>
                <PillButton
                    label="Close dev panel"
                    isBusy={isLoading}
                    onPress={() => setIsOpen(false)}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    tab: {
        position: 'absolute',
        right: 0,
        top: '45%',
        width: theme.space(4),
        paddingVertical: theme.space(1),
        borderTopLeftRadius: theme.space(2),
        borderBottomLeftRadius: theme.space(2),
        backgroundColor: theme.colors.accent,
    },
    panel: (isOpen: boolean) => ({
        display: isOpen ? 'flex' : 'none',
        position: 'absolute',
        inset: 0,
        gap: theme.space(2),
        paddingHorizontal: theme.space(4),
        paddingTop: runtime.insets.top,
        paddingBottom: runtime.insets.bottom + theme.space(4),
        backgroundColor: theme.colors.page,
    }),
}));
