import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import type { ReactNode } from 'react';

import { PillButton } from '@/components/buttons/pill-button';
import { QueryGate } from '@/components/feedback/query-gate';
import { StateView } from '@/components/feedback/state-view';
import { Screen } from '@/components/layout/screen';
import { useMotionAccess } from '@/hooks/use-motion-access';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { MotionAccess } from '@/services/types';

/** Shows its children only while the motion sensors may be read. */
export function MotionAccessGate({ title, children }: { title: string; children: ReactNode }) {
    const { system } = useServices();
    const screens: Record<MotionAccess, ReactNode> = {
        granted: children,
        denied: (
            <Screen
                title={title}
                footer={
                    <PillButton
                        label={t('setup.motionDenied.action')}
                        onPress={() => system.openSettings()}
                    />
                }
            >
                <StateView icon={Vibrate} {...t('setup.motionDenied', { returnObjects: true })} />
            </Screen>
        ),
        unavailable: (
            <Screen title={title}>
                <StateView
                    icon={VibrateOff}
                    {...t('setup.motionUnavailable', { returnObjects: true })}
                />
            </Screen>
        ),
    };
    return <QueryGate query={useMotionAccess()}>{(access) => screens[access]}</QueryGate>;
}
