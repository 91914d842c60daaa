import { Switch } from 'react-native';
import { useStore } from 'zustand';

import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';

import type { FaultStore } from '../faults';

const FLAGS = [
    ['Stall the sensor', 'isSensorStalled'],
    ['Fill the disk', 'isDiskFull'],
    ['Go offline', 'isOffline'],
] as const;

const ACCESS_FAULTS = [
    ['Deny motion permission', 'denied'],
    ['Remove the accelerometer', 'unavailable'],
] as const;

function renderSwitch(title: string, value: boolean, onChange: (value: boolean) => void) {
    return (
        <ListRow
            key={title}
            title={title}
            accessory={<Switch aria-label={title} value={value} onValueChange={onChange} />}
        />
    );
}

export function FaultSwitches({ faults }: { faults: FaultStore }) {
    const state = useStore(faults);
    return (
        <Group>
            {ACCESS_FAULTS.map(([title, access]) =>
                renderSwitch(title, state.motionAccess === access, (isOn) =>
                    faults.setState({ motionAccess: isOn ? access : 'granted' }),
                ),
            )}
            {FLAGS.map(([title, flag]) =>
                renderSwitch(title, state[flag], (isOn) => faults.setState({ [flag]: isOn })),
            )}
        </Group>
    );
}
