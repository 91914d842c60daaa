import type { SystemInfo } from '@/services/types';

export class FakeSystem implements SystemInfo {
    readonly deviceModel = 'Fake phone';
    readonly appVersion = '0.0.0';
    openSettingsCount = 0;

    async openSettings(): Promise<void> {
        this.openSettingsCount += 1;
    }
}
