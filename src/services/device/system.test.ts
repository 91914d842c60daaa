import { createSystemInfo } from './system';

jest.mock('expo-device', () => ({ modelName: null }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

test('reports the version of the app config', () => {
    expect(createSystemInfo().appVersion).toBe('1.2.3');
});

test('reports a model that the system does not name as unknown', () => {
    expect(createSystemInfo().deviceModel).toBe('unknown');
});
