import { useQueryClient } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { Appearance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { UnistylesRuntime, useUnistyles } from 'react-native-unistyles';

import { SheetHost } from '@/components/overlays/sheet-host';
import { useAppActive } from '@/hooks/use-app-active';
import { useSetting } from '@/hooks/use-setting';
import { invalidateStoredQueries } from '@/hooks/use-stored-query';
import { useUploadQueue } from '@/hooks/use-upload-queue';

function useThemePreference(): void {
    const [preference] = useSetting('theme');
    useLayoutEffect(() => {
        // Alerts and the keyboard follow `Appearance`.
        Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
        UnistylesRuntime.setAdaptiveThemes(preference === 'system');
        if (preference !== 'system') {
            UnistylesRuntime.setTheme(preference);
        }
    }, [preference]);
}

export function RootLayout() {
    const { theme, rt } = useUnistyles();
    const queryClient = useQueryClient();
    const isMotionReduced = useReducedMotion();
    useThemePreference();
    useUploadQueue();
    // "Today" and the 12 months of the falls rule move on while the app is in the background.
    useAppActive(() => invalidateStoredQueries(queryClient));

    return (
        <SheetHost>
            <StatusBar style={rt.themeName === 'dark' ? 'light' : 'dark'} />
            <Stack
                screenOptions={{
                    headerShown: false,
                    animation: isMotionReduced ? 'none' : 'default',
                    contentStyle: { backgroundColor: theme.colors.page },
                }}
            >
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="recording" options={{ gestureEnabled: false }} />
                {/* A swipe from anywhere on the screen would compete with the slider. */}
                <Stack.Screen
                    name="subjects/[subjectId]/questionnaire"
                    options={{ fullScreenGestureEnabled: false }}
                />
            </Stack>
        </SheetHost>
    );
}
