import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { goHome } from '@/hooks/navigation';
import { t } from '@/locale';

import { LoadingView, StateView } from './state-view';
import { PillButton } from '../buttons/pill-button';
import { Screen } from '../layout/screen';

export function NotFoundScreen() {
    return (
        <Screen footer={<PillButton label={t('common.goToSubjects')} onPress={goHome} />}>
            <StateView
                icon={SearchX}
                title={t('errors.notFound.title')}
                message={t('errors.notFound.message')}
            />
        </Screen>
    );
}

interface QueryGateProps<Data> {
    query: UseQueryResult<Data | null>;
    children: (data: Data) => ReactNode;
}

/** Shows a screen's loading, error or not-found state until its data is there. */
export function QueryGate<Data>({ query, children }: QueryGateProps<Data>) {
    if (query.data === null) {
        return <NotFoundScreen />;
    }
    if (query.data !== undefined) {
        return children(query.data);
    }
    if (query.isError) {
        return (
            <Screen
                footer={<PillButton label={t('common.retry')} onPress={() => query.refetch()} />}
            >
                <StateView
                    isError
                    icon={TriangleAlert}
                    title={t('errors.read.title')}
                    message={t('errors.read.message')}
                />
            </Screen>
        );
    }
    return (
        <Screen left={null}>
            <LoadingView />
        </Screen>
    );
}
