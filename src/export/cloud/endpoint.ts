import { z } from 'zod';

import { readSetting, writeSetting } from '@/crud/settings';
import type { Services } from '@/services/types';

export interface Endpoint {
    url: string;
    token: string | null;
}

type EndpointProblem = 'tooLong' | 'malformed' | 'credentials' | 'insecure';

type EndpointStores = Pick<Services, 'keyValueStore' | 'secretStore'>;

export const MAX_ENDPOINT_URL_LENGTH = 500;
export const MAX_TOKEN_LENGTH = 1500;

const SECRET_KEY = 'endpointToken';
const secretSchema = z.object({ origin: z.string(), token: z.string() }).nullable();

/** `hostname` is as the URL parser normalizes it, so an IPv4 address has four decimal parts. */
const LOCAL_HOST_PATTERNS = [
    /^localhost$/,
    /\.local\.?$/,
    /^(127|10)(\.\d+){3}$/,
    /^192\.168(\.\d+){2}$/,
    /^172\.(1[6-9]|2\d|3[01])(\.\d+){2}$/,
    /^\[(::1|f[cd][0-9a-f]{2}:.*)\]$/,
];

/** An address typed without a scheme is taken as https. */
export function parseEndpointUrl(text: string): { url: string } | { problem: EndpointProblem } {
    const trimmed = text.trim();
    if (trimmed.length > MAX_ENDPOINT_URL_LENGTH) {
        return { problem: 'tooLong' };
    }
    const hasScheme = /^(https?[:/]|\w+:\/\/)/i.test(trimmed);
    const address = hasScheme ? trimmed : `https://${trimmed}`;
    if (!/^https?:\/\/\S+$/i.test(address) || !z.url().safeParse(address).success) {
        return { problem: 'malformed' };
    }
    const { protocol, hostname, username, password, href } = new URL(address);
    if (username || password) {
        return { problem: 'credentials' };
    }
    if (protocol === 'http:' && !LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(hostname))) {
        return { problem: 'insecure' };
    }
    return { url: href };
}

/** The stored token, if it was saved for the same scheme, host and port as `url`. */
export async function readToken({ secretStore }: EndpointStores, url: string) {
    const secret = secretSchema.parse(
        JSON.parse((await secretStore.getSecret(SECRET_KEY)) ?? 'null'),
    );
    return secret?.origin === new URL(url).origin ? secret.token : null;
}

export async function readEndpoint(stores: EndpointStores): Promise<Endpoint | null> {
    const url = readSetting(stores.keyValueStore, 'endpointUrl');
    return url ? { url, token: await readToken(stores, url) } : null;
}

/** A null endpoint removes the address and the token. */
export async function writeEndpoint(stores: EndpointStores, endpoint: Endpoint | null) {
    const secret = endpoint?.token
        ? JSON.stringify({ origin: new URL(endpoint.url).origin, token: endpoint.token })
        : null;
    await stores.secretStore.setSecret(SECRET_KEY, secret);
    writeSetting(stores.keyValueStore, 'endpointUrl', endpoint?.url ?? '');
}
