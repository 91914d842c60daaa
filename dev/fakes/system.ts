import type { SystemInfo } from '@/services/types';

import { version } from '../../package.json';

export class FakeSystem implements SystemInfo {
    readonly deviceModel = 'Fake phone';
    readonly appVersion = version;
    openSettingsCount = 0;

    async openSettings(): Promise<void> {
        this.openSettingsCount += 1;
    }
}
