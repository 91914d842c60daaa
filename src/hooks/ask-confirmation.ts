import { t } from '@/locale';
import type { Dialogs } from '@/services/types';

export interface Confirmation {
    title: string;
    message: string;
    /** Label of the destructive action. */
    confirm: string;
    /** Label of the action that changes nothing; "Cancel" by default. */
    cancel?: string;
}

/** Asks before a destructive action, and resolves with whether to go ahead. */
export async function askConfirmation(
    dialogs: Dialogs,
    { title, message, confirm, cancel = t('common.cancel') }: Confirmation,
): Promise<boolean> {
    const choice = await dialogs.showDialog({
        title,
        message,
        actions: [
            { id: 'cancel', label: cancel, style: 'cancel' },
            { id: 'confirm', label: confirm, style: 'destructive' },
        ],
    });
    return choice === 'confirm';
}

export function confirmDiscardChanges(dialogs: Dialogs): Promise<boolean> {
    return askConfirmation(dialogs, t('common.discardChanges', { returnObjects: true }));
}
