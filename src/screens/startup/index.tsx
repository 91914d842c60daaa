import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PillButton } from '@/components/buttons/pill-button';
import { StateView } from '@/components/feedback/state-view';
import { Screen } from '@/components/layout/screen';
import { ServicesContext } from '@/hooks/use-services';
import { t } from '@/locale';
import { openStorage } from '@/recording/open-storage';
import type { Services } from '@/services/types';

interface AppProviderProps {
    createServices: () => Promise<Services>;
    children: ReactNode;
}

const FONTS = {
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_800ExtraBold,
};

/** The data is local, so nothing waits for a network, goes stale by itself or is worth a retry. */
function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 0 },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
}

function StartupGate({ createServices, children }: AppProviderProps) {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const startup = useQuery({
        queryKey: ['startup'],
        queryFn: async () => openStorage(await createServices()),
        structuralSharing: false,
    });
    const isSettled = startup.isFetched && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        if (isSettled) {
            void hideAsync();
        }
    }, [isSettled]);

    if (!isSettled) {
        return null;
    }
    if (startup.data) {
        return <ServicesContext value={startup.data}>{children}</ServicesContext>;
    }
    return (
        <Screen
            left={null}
            footer={
                <PillButton
                    label={t('common.retry')}
                    isBusy={startup.isFetching}
                    onPress={() => startup.refetch({ cancelRefetch: false })}
                />
            }
        >
            <StateView
                isError
                icon={DatabaseZap}
                {...t('errors.startup', { returnObjects: true })}
            />
        </Screen>
    );
}

/** Holds the splash screen until the fonts are loaded and the storage is open. */
export function AppProvider(props: AppProviderProps) {
    const [queryClient] = useState(createQueryClient);
    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    <QueryClientProvider client={queryClient}>
                        <StartupGate {...props} />
                    </QueryClientProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
