import { parseEndpointUrl, readEndpoint, readToken, writeEndpoint } from './endpoint';
import { FakeKeyValueStore } from '../../../dev/fakes/key-value-store';

test.each([
    ['https://clinic.example/upload?site=2', 'https://clinic.example/upload?site=2'],
    ['  HTTPS://Clinic.example  ', 'https://clinic.example/'],
    ['clinic.example:8443/upload', 'https://clinic.example:8443/upload'],
    ['clinic.example/?next=https://a.example', 'https://clinic.example/?next=https://a.example'],
    ['http://localhost:3000', 'http://localhost:3000/'],
    ['http://127.0.0.1/', 'http://127.0.0.1/'],
    ['http://[::1]:80/', 'http://[::1]/'],
    ['http://[fd12::1]/', 'http://[fd12::1]/'],
    ['http://10.1.2.3/', 'http://10.1.2.3/'],
    ['http://172.16.0.1/', 'http://172.16.0.1/'],
    ['http://172.31.0.1/', 'http://172.31.0.1/'],
    ['http://192.168.1.20:8000/', 'http://192.168.1.20:8000/'],
    ['http://Lab-PC.local/', 'http://lab-pc.local/'],
])('accepts %s', (text, url) => {
    expect(parseEndpointUrl(text)).toEqual({ url });
});

test.each([
    ['http://clinic.example/', 'insecure'],
    ['http://172.15.0.1/', 'insecure'],
    ['http://172.32.0.1/', 'insecure'],
    ['http://192.0.2.1/', 'insecure'],
    ['http://010.0.0.1/', 'insecure'],
    ['http://10.0.0.1.clinic.example/', 'insecure'],
    ['http://localhost.clinic.example/', 'insecure'],
    ['http://clinic.example/a.local', 'insecure'],
    ['http://[2001:db8::1]/', 'insecure'],
    ['https://user:password@clinic.example/', 'credentials'],
    ['http://localhost@clinic.example/', 'credentials'],
    ['', 'malformed'],
    ['https://', 'malformed'],
    ['https:/clinic.example', 'malformed'],
    ['https//clinic.example', 'malformed'],
    ['ftp://clinic.example/', 'malformed'],
    ['https://clinic.example/my files', 'malformed'],
    ['https://clinic.example:99999/', 'malformed'],
])('refuses %j as %s', (text, problem) => {
    expect(parseEndpointUrl(text)).toEqual({ problem });
});

test('refuses an address of more than 500 characters', () => {
    expect(parseEndpointUrl('https://a.example/'.padEnd(501, 'x'))).toEqual({ problem: 'tooLong' });
});

describe('the token', () => {
    const stores = { keyValueStore: new FakeKeyValueStore(), secretStore: new FakeKeyValueStore() };
    beforeEach(() => writeEndpoint(stores, { url: 'https://a.example/upload', token: 'secret' }));

    test.each([
        ['https://a.example/other', 'secret'],
        ['https://a.example:8443/upload', null],
        ['http://a.example/upload', null],
        ['https://b.a.example/upload', null],
    ])('for %s is %s', async (url, expected) => {
        expect(await readToken(stores, url)).toBe(expected);
    });

    test('is not among the settings', () => {
        expect([...stores.keyValueStore.values.values()].join()).not.toContain('secret');
    });

    test('is removed with the endpoint', async () => {
        await writeEndpoint(stores, null);

        expect([await readEndpoint(stores), stores.secretStore.values.size]).toEqual([null, 0]);
    });
});
