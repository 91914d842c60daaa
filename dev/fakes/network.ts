import type { Network, Unsubscribe } from '@/services/types';

/** Always connected. `injectOfflineFault` adds the disconnections. */
export class FakeNetwork implements Network {
    readonly requests: { url: string; init: RequestInit }[] = [];

    /** Answers every request. Assign a function to choose the response or to reach a server. */
    handleRequest: Network['fetch'] = async () => ({ status: 200, text: async () => '' });

    fetch(url: string, init: RequestInit): ReturnType<Network['fetch']> {
        this.requests.push({ url, init });
        return this.handleRequest(url, init);
    }

    async isConnected(): Promise<boolean> {
        return true;
    }

    subscribe(_onChange: (isConnected: boolean) => void): Unsubscribe {
        return () => {};
    }
}
