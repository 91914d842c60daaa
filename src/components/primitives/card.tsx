import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Column, Row } from './stack';
import { Text } from './text';

interface CardProps {
    title?: string;
    /** Shown opposite the title, such as a chart's unit. */
    caption?: string;
    children: ReactNode;
}

export function Card({ title, caption, children }: CardProps) {
    return (
        <Column gap={3} style={styles.card}>
            {title && (
                <Row spread gap={2}>
                    <Text variant="strong" role="heading">
                        {title}
                    </Text>
                    {caption && (
                        <Text variant="detail" color="muted">
                            {caption}
                        </Text>
                    )}
                </Row>
            )}
            {children}
        </Column>
    );
}

export function SectionTitle({ children }: { children: string }) {
    return (
        <Text variant="heading" role="heading" style={styles.sectionTitle}>
            {children}
        </Text>
    );
}

export function Footnote({ children }: { children: string }) {
    return (
        <Text variant="detail" color="muted" style={styles.footnote}>
            {children}
        </Text>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: {
        backgroundColor: theme.colors.card,
        borderRadius: theme.radius.card,
        padding: theme.space(5),
    },
    sectionTitle: { marginTop: theme.space(3), marginHorizontal: theme.space(1) },
    footnote: { marginHorizontal: theme.space(2) },
}));
