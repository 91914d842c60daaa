// The mock that expo-crypto ships returns undefined.
jest.mock('expo-crypto', () => {
    const { randomUUID, webcrypto } =
        jest.requireActual<typeof import('node:crypto')>('node:crypto');
    return {
        randomUUID,
        getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => webcrypto.getRandomValues(bytes),
    };
});
