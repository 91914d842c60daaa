import type { DisplayLock } from '@/services/types';

export class FakeDisplayLock implements DisplayLock {
    private readonly holders = new Set<symbol>();

    get isHeld(): boolean {
        return this.holders.size > 0;
    }

    acquire(): () => void {
        const holder = Symbol();
        this.holders.add(holder);
        return () => void this.holders.delete(holder);
    }
}
