import { existsSync } from 'node:fs';
import path from 'node:path';

import { formatFigures, hasRegressed } from './figure';
import type { Figure } from './figure';
import { validateGait } from './gait';
import { loadRecordings } from './manifest';
import type { Recording } from './manifest';
import { validatePostural } from './postural';
import { validateTransfers } from './transfers';

/** A suite selects the recordings that it can score, and returns no figure when there are none. */
const SUITES: Record<string, (recordings: Recording[]) => Figure[]> = {
    'Postural sway': validatePostural,
    'Timed Up and Go, chair stand': validateTransfers,
    'Steps and dynamic stability': validateGait,
};

/** Prints every suite's figures and returns the exit code. */
function runSuites(directory: string | undefined): number {
    if (!directory || !existsSync(path.join(directory, 'manifest.json'))) {
        console.error('Usage: npm run validate -- <directory that holds manifest.json>');
        return 2;
    }

    const recordings = loadRecordings(directory);
    const figures = Object.entries(SUITES).flatMap(([title, runSuite]) => {
        const suiteFigures = runSuite(recordings);
        const hasFigures = suiteFigures.length > 0;
        console.log(hasFigures ? formatFigures(title, suiteFigures) : `${title}: no recordings`);
        console.log();
        return suiteFigures;
    });

    const failureCount = figures.filter(hasRegressed).length;
    console.log(`${figures.length} figures, ${failureCount} beyond the regression limit.`);
    return figures.length === 0 || failureCount > 0 ? 1 : 0;
}

process.exitCode = runSuites(process.argv[2]);
