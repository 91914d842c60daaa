import { useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';

import type { FakeDialogs } from '../fakes/dialogs';

/** Draws in a browser the dialogs that a phone shows as native alerts. */
export function DialogHost({ dialogs }: { dialogs: FakeDialogs }) {
    const request = useSyncExternalStore(dialogs.subscribe, dialogs.getPendingRequest);
    return (
        request && (
            <View role="alertdialog" style={styles.backdrop}>
                <ScrollView style={{ flexGrow: 0 }}>
                    <Card title={request.title}>
                        <Text color="muted">{request.message}</Text>
                        {request.actions.map(({ id, label, style }) => (
                            <PillButton
                                key={id}
                                size="small"
                                variant={style === 'destructive' ? 'destructive' : 'secondary'}
                                label={label}
                                onPress={() => dialogs.choose(id)}
                            />
                        ))}
                    </Card>
                </ScrollView>
            </View>
        )
    );
}

const styles = StyleSheet.create((theme) => ({
    backdrop: {
        position: 'absolute',
        inset: 0,
        justifyContent: 'center',
        padding: theme.space(8),
        backgroundColor: '#00000099',
    },
}));
