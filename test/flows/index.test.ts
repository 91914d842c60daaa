// Each file that jest runs pays for loading the whole app, so the flows run as this one file.
// Select among them by name: `npm test -- test/flows -t 'the falls log'`.
import { readdirSync } from 'node:fs';

for (const fileName of readdirSync(__dirname).filter((name) => name !== 'index.test.ts')) {
    jest.requireActual(`./${fileName}`);
}
