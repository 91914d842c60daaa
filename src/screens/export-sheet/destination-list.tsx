import { router } from 'expo-router';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Mail from 'lucide-react-native/icons/mail';

import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locale';

import type { ExportRequest } from './use-export';

type Destination = ExportRequest['destination'];

const ICONS = { email: Mail, files: FolderDown, cloud: CloudUpload, clipboard: ClipboardCopy };

const DESTINATIONS: Record<ExportRequest['content'], Destination[]> = {
    recordings: ['email', 'files', 'cloud'],
    report: ['email', 'files', 'clipboard'],
    study: ['email', 'files'],
};

interface DestinationListProps {
    content: ExportRequest['content'];
    disabled: boolean;
    onSelect: (destination: Destination) => void;
    onClose: () => void;
}

export function DestinationList({ content, disabled, onSelect, onClose }: DestinationListProps) {
    const [endpointUrl] = useSetting('endpointUrl');
    const host = endpointUrl && new URL(endpointUrl).host;

    const openCloudSettings = () => {
        onClose();
        router.navigate('/settings/cloud');
    };

    return (
        <Group>
            {DESTINATIONS[content].map((destination) => {
                const needsEndpoint = destination === 'cloud' && endpointUrl === '';
                return (
                    <ListRow
                        key={destination}
                        icon={ICONS[destination]}
                        title={t(`exporting.destinations.${destination}`)}
                        subtitle={t(
                            `exporting.destinationHints.${needsEndpoint ? 'noEndpoint' : destination}`,
                            { host },
                        )}
                        disabled={disabled}
                        onPress={needsEndpoint ? openCloudSettings : () => onSelect(destination)}
                    />
                );
            })}
        </Group>
    );
}
