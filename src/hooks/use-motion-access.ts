import { useQuery } from '@tanstack/react-query';

import { useAppActive } from './use-app-active';
import { useServices } from './use-services';

/** Asks before any countdown, and checks again when the operator returns from system settings. */
export function useMotionAccess() {
    const { sensorSource } = useServices();
    const query = useQuery({
        queryKey: ['motionAccess'],
        queryFn: () => sensorSource.requestAccess(),
        gcTime: 0,
    });
    useAppActive(() => query.refetch({ cancelRefetch: false }));
    return query;
}
