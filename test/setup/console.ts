import { format } from 'node:util';

// A test that expects an error or a warning replaces the method with `jest.spyOn`.
const messages: string[] = [];

beforeEach(() => {
    for (const method of ['error', 'warn'] as const) {
        console[method] = (...values) => void messages.push(format(...values));
    }
});

afterEach(() => {
    if (messages.length > 0) {
        throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n\n')}`);
    }
});
