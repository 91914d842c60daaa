import type { DialogRequest, Dialogs, Unsubscribe } from '@/services/types';

interface PendingDialog {
    request: DialogRequest<string>;
    resolve(id: string): void;
}

/**
 * Holds each dialog until `choose` answers it, oldest first. `subscribe` and `getPendingRequest`
 * are bound, so they can be passed to `useSyncExternalStore`.
 */
export class FakeDialogs implements Dialogs {
    private readonly queue: PendingDialog[] = [];
    private readonly listeners = new Set<() => void>();

    showDialog<Id extends string>(request: DialogRequest<Id>): Promise<Id> {
        return new Promise((resolve) => {
            this.queue.push({ request, resolve: (id) => resolve(id as Id) });
            this.notifyListeners();
        });
    }

    readonly getPendingRequest = (): DialogRequest<string> | null => this.queue[0]?.request ?? null;

    readonly subscribe = (listener: () => void): Unsubscribe => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    choose(id: string): void {
        const actionIds = this.getPendingRequest()?.actions.map((action) => action.id) ?? [];
        if (!actionIds.includes(id)) {
            throw new Error(`No pending action has id "${id}"; pending: [${actionIds.join(', ')}]`);
        }
        this.queue.shift()?.resolve(id);
        this.notifyListeners();
    }

    private notifyListeners(): void {
        this.listeners.forEach((listener) => listener());
    }
}
