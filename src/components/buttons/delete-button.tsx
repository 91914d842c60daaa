import Trash from 'lucide-react-native/icons/trash';

import type { AppServices } from '@/db/database';
import { askConfirmation } from '@/hooks/ask-confirmation';
import type { Confirmation } from '@/hooks/ask-confirmation';
import { useAction } from '@/hooks/use-action';

import { RoundButton } from './round-button';

interface DeleteButtonProps {
    label: string;
    confirmation: Confirmation;
    onDelete: (services: AppServices) => Promise<void> | void;
    /** Leaves the screen of the deleted record. */
    onDeleted: () => void;
}

export function DeleteButton({ label, confirmation, onDelete, onDeleted }: DeleteButtonProps) {
    const deletion = useAction(async (services) => {
        if (await askConfirmation(services.dialogs, confirmation)) {
            await onDelete(services);
            onDeleted();
        }
    });
    return <RoundButton icon={Trash} label={label} onPress={() => deletion.run()} />;
}
