import { createSecretStore } from './secret-store';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
    getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
    deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

const store = createSecretStore();

beforeEach(() => store.setSecret('token', 'abc'));

test('reads a stored secret', async () => {
    expect(await store.getSecret('token')).toBe('abc');
});

test('deletes a secret that is set to null', async () => {
    await store.setSecret('token', null);

    expect(mockKeychain.has('token')).toBe(false);
});
