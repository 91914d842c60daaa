import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '../feedback/notice';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';

interface FieldProps {
    label: string;
    hint?: string;
    error?: string;
    children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps) {
    useAnnouncement(error);
    return (
        <Column gap={1.5} style={styles.field}>
            <Text variant="label" color="muted" style={styles.text}>
                {label}
            </Text>
            {children}
            {(error ?? hint) && (
                <Text
                    variant="detail"
                    color={error ? 'high' : 'muted'}
                    role={error ? 'alert' : undefined}
                    style={styles.text}
                >
                    {error ?? hint}
                </Text>
            )}
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    field: { marginTop: theme.space(1) },
    text: { marginHorizontal: theme.space(1) },
}));
