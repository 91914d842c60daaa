import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer, text } from 'node:stream/consumers';

import type { Network } from '@/services/types';

/** A 3xx status redirects to `REDIRECT_PATH`. `hang` never answers; `drop` closes the connection. */
type Reply = { status: number; body?: string } | 'hang' | 'drop';

interface ReceivedPart {
    name: string;
    /** Null for a text field. */
    fileName: string | null;
    contentType: string | null;
    bytes: Buffer;
}

interface ReceivedRequest {
    method: string;
    path: string;
    headers: IncomingHttpHeaders;
    parts: ReceivedPart[];
    reply: Reply;
}

const HOST = '127.0.0.1';

/** Answers 200 to anything, as a login page does. */
const REDIRECT_PATH = '/login';

async function parseParts(message: IncomingMessage): Promise<ReceivedPart[]> {
    const body = await buffer(message);
    const contentType = message.headers['content-type'];
    if (!contentType) {
        return [];
    }
    const response = new Response(body, { headers: { 'content-type': contentType } });
    const form = (await response.formData()) as unknown as Iterable<[string, string | File]>;
    return Promise.all(
        Array.from(form, async ([name, value]) =>
            typeof value === 'string'
                ? { name, fileName: null, contentType: null, bytes: Buffer.from(value) }
                : {
                      name,
                      fileName: value.name,
                      contentType: value.type,
                      bytes: Buffer.from(await value.arrayBuffer()),
                  },
        ),
    );
}

/**
 * The operator's server, on loopback. In a test:
 *
 *     const handler = await UploadHandler.start();
 *     services.network.handleRequest = handler.fetch;
 *     await writeEndpoint(services, { url: handler.url, token: null });
 *     handler.reply = { status: 500 };
 *     ...
 *     await handler.close();
 */
export class UploadHandler {
    readonly requests: ReceivedRequest[] = [];
    /** The answer to every request, or a function that chooses it when a request has arrived. */
    reply: Reply | (() => Reply) = { status: 200 };

    private readonly server = createServer((message, response) => {
        // Reading fails when the client aborts in the middle of the body.
        this.handleRequest(message, response).catch(() => response.destroy());
    });

    static async start(): Promise<UploadHandler> {
        const handler = new UploadHandler();
        await once(handler.server.listen(0, HOST), 'listening');
        return handler;
    }

    get url(): string {
        return `http://${HOST}:${(this.server.address() as AddressInfo).port}/upload`;
    }

    /** Resolves when the next request is in `requests`. It needs no timer, so timers may be fake. */
    async waitForRequest(): Promise<ReceivedRequest> {
        const [request] = await once(this.server, 'recorded');
        return request;
    }

    async close(): Promise<void> {
        this.server.close();
        this.server.closeAllConnections();
        await once(this.server, 'close');
    }

    /** Replaces expo/fetch, which has no native side in jest. It reaches only this handler. */
    readonly fetch: Network['fetch'] = async (url, init) => {
        const { origin, pathname, search } = new URL(url);
        if (origin !== new URL(this.url).origin) {
            throw new TypeError(`url ${url} is not served by the handler at ${this.url}.`);
        }
        const encoded = new Response(init.body);
        const body = Buffer.from(await encoded.arrayBuffer());
        const headers = new Headers(init.headers);
        encoded.headers.forEach((value, name) => headers.set(name, value));
        const request = createRequest(origin + pathname + search, {
            method: init.method,
            headers: Object.fromEntries(headers),
            signal: init.signal ?? undefined,
            agent: false,
        });
        const response = await new Promise<IncomingMessage>((resolve, reject) =>
            request.on('response', resolve).on('error', reject).end(body),
        );
        const responseText = await text(response);
        if (response.headers.location && init.redirect !== 'manual') {
            return this.fetch(origin + response.headers.location, { method: 'GET' });
        }
        return { status: response.statusCode ?? 0, text: async () => responseText };
    };

    private chooseReply(path: string): Reply {
        if (path === REDIRECT_PATH) {
            return { status: 200 };
        }
        return typeof this.reply === 'function' ? this.reply() : this.reply;
    }

    private async handleRequest(message: IncomingMessage, response: ServerResponse) {
        const { method = '', url: path = '', headers } = message;
        const parts = await parseParts(message);
        const reply = this.chooseReply(path);
        const request = { method, path, headers, parts, reply };
        this.requests.push(request);
        if (reply === 'drop') {
            response.destroy();
        } else if (reply !== 'hang') {
            const isRedirect = reply.status >= 300 && reply.status < 400;
            response.writeHead(reply.status, isRedirect ? { location: REDIRECT_PATH } : {});
            response.end(reply.body);
        }
        this.server.emit('recorded', request);
    }
}
