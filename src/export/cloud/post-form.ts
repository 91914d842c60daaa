import type { UploadAttempt } from '@/crud/uploads';
import { shortenText } from '@/locale/format';
import type { Network } from '@/services/types';

import type { Endpoint } from './endpoint';

export const UPLOAD_TIMEOUT_MS = 20_000;
const MAX_BODY_LENGTH = 4000;
const MAX_DETAIL_LENGTH = 200;

/** Error pages are often HTML, whose tags, styles and scripts would crowd out the message. */
function describeResponse(status: number, body: string): string {
    const text = body
        .slice(0, MAX_BODY_LENGTH)
        .replace(/<(style|script)\b[\s\S]*?(<\/\1>|$)|<[^<>]*>/gi, ' ')
        .trim();
    return shortenText(`HTTP ${status}${text && `: ${text}`}`, MAX_DETAIL_LENGTH);
}

function classifyFailure(status: number, body: string): UploadAttempt {
    const detail = describeResponse(status, body);
    if (status >= 500) {
        return { status: 'pending', error: { reason: 'serverError', detail } };
    }
    return { status: 'failed', error: { reason: status >= 400 ? 'refused' : 'redirect', detail } };
}

/** Sends one multipart POST. Only a 2xx response gives `done`; `pending` is worth a retry. */
export async function postForm(
    network: Network,
    { url, token }: Endpoint,
    body: FormData,
    headers: Record<string, string> = {},
): Promise<UploadAttempt> {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
    try {
        const response = await network.fetch(url, {
            method: 'POST',
            body,
            headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
            // Following a redirect would turn the POST into an empty GET that can return 200.
            redirect: 'manual',
            signal: controller.signal,
        });
        if (response.status >= 200 && response.status < 300) {
            return { status: 'done', error: null };
        }
        return classifyFailure(response.status, await response.text().catch(() => ''));
    } catch {
        const reason = controller.signal.aborted ? 'timeout' : 'network';
        return { status: 'pending', error: { reason } };
    } finally {
        clearTimeout(timeout);
    }
}

/** Posts the single field `connectionTest`, and no patient data. */
export function testConnection(network: Network, endpoint: Endpoint): Promise<UploadAttempt> {
    const body = new FormData();
    body.append('connectionTest', 'true');
    return postForm(network, endpoint, body);
}
