import { restartStorage } from './app-storage';
import type { TestStorage } from './app-storage';

/** `failure`: one step throws. `death`: that step and all later ones do. `shortWrite`: no error. */
type StepFault = 'failure' | 'death' | 'shortWrite';

/** A step is one change to the disk: an SQL statement other than a query, or a file operation. */
function injectStepFault(services: TestStorage, fault: StepFault, faultIndex: number) {
    const steps: string[] = [];

    function startStep(description: string): void {
        const index = steps.push(description) - 1;
        if (fault === 'death' ? index >= faultIndex : fault === 'failure' && index === faultIndex) {
            throw new Error(`Injected ${fault} at step ${index}: ${description}`);
        }
    }

    const prepareSync = services.sqlite.prepareSync.bind(services.sqlite);
    services.sqlite.prepareSync = (sql) => {
        // A rollback always runs: SQLite would otherwise do it when the file is next opened.
        if (!/^\s*(select|rollback)/i.test(sql)) {
            startStep(sql);
        }
        return prepareSync(sql);
    };
    for (const store of [services.documents, services.cache]) {
        const writeText = store.writeText.bind(store);
        const move = store.move.bind(store);
        const remove = store.remove.bind(store);
        store.writeText = async (path, text) => {
            startStep(`create ${path}`);
            await writeText(path, text.slice(0, text.length / 2));
            const isShort = fault === 'shortWrite' && steps.length === faultIndex;
            startStep(`finish ${path}`);
            if (!isShort) {
                await writeText(path, text);
            }
        };
        store.move = async (sourcePath, targetPath) => {
            startStep(`move ${targetPath}`);
            await move(sourcePath, targetPath);
        };
        store.remove = async (path) => {
            startStep(`remove ${path}`);
            await remove(path);
        };
    }
    return steps;
}

/**
 * Runs `operation` on a copy of `initial` once per step, with `fault` at that step, and yields the
 * storage as the next start-up leaves it.
 */
export async function* runWithFaultAtEachStep(
    initial: TestStorage,
    fault: StepFault,
    operation: (services: TestStorage) => Promise<unknown>,
) {
    for (let faultIndex = 0; ; faultIndex++) {
        const services = await restartStorage(initial);
        const steps = injectStepFault(services, fault, faultIndex);
        const hasSucceeded = await operation(services).then(
            () => true,
            () => false,
        );
        if (faultIndex >= steps.length) {
            if (faultIndex === 0 || !hasSucceeded) {
                throw new Error('operation must change the disk, and succeed without a fault.');
            }
            return;
        }
        yield { step: steps[faultIndex], hasSucceeded, restarted: await restartStorage(services) };
    }
}
