import dayjs from 'dayjs';

import { DATE_FORMAT } from '@/analysis/history/overall-risk';
import { upsertFall } from '@/crud/falls';
import { isCodeUsed, upsertSubject } from '@/crud/subjects';
import type { SubjectFields } from '@/crud/subjects';
import type { AppServices } from '@/db/database';
import { createId } from '@/services/ids';

import {
    createAbcTest,
    createChairStandTest,
    createDynamicTest,
    createPosturalTest,
    createTugTest,
    createWalkTest,
} from './generated-tests';
import { getTimeDaysAgo, recordTest } from './record-test';
import type { GeneratedTest } from './record-test';
import { WALK_VARIABILITY } from '../signals/walking';

interface DemoSubject {
    fields: SubjectFields;
    visits: [daysAgo: number, tests: GeneratedTest[]][];
    falls: [daysAgo: number, isInjurious: boolean, note: string][];
}

const MINUTES_BETWEEN_TESTS = 4;

function createBalanceSequence(): GeneratedTest[] {
    const sequenceId = createId();
    return [
        createPosturalTest(1),
        createPosturalTest(1.4, { eyes: 'closed' }),
        createPosturalTest(1.8, { surface: 'foam' }),
        createPosturalTest(3.1, { eyes: 'closed', surface: 'foam' }),
    ].map((test) => ({ ...test, sequenceId }));
}

function createRecoveringSubject(): DemoSubject {
    const withCane = { walkingAid: 'cane' };
    return {
        fields: {
            code: 'S-001',
            birthYear: 1951,
            sex: 'F',
            heightCm: 164,
            notes: 'Recovering from a hip replacement.',
        },
        visits: [
            [
                160,
                [
                    createAbcTest(50),
                    createPosturalTest(2),
                    createTugTest(2),
                    createWalkTest(0.58, withCane),
                ],
            ],
            [125, [createWalkTest(0.64, withCane)]],
            [
                105,
                [
                    createAbcTest(62),
                    createPosturalTest(1.6),
                    createChairStandTest(1.4),
                    createWalkTest(0.71),
                ],
            ],
            [
                62,
                [
                    createDynamicTest(WALK_VARIABILITY.moderate),
                    createTugTest(1.6),
                    createWalkTest(0.69),
                ],
            ],
            [35, [createPosturalTest(1.2), createWalkTest(0.78)]],
            [
                1,
                [
                    ...createBalanceSequence(),
                    createChairStandTest(1),
                    createTugTest(1.35),
                    createDynamicTest(WALK_VARIABILITY.low),
                    createAbcTest(74),
                    createWalkTest(0.86),
                ],
            ],
        ],
        falls: [[80, false, 'Tripped on a rug at home.']],
    };
}

function createDecliningSubject(): DemoSubject {
    const lostBalance: GeneratedTest = {
        ...createPosturalTest(4, { eyes: 'closed' }),
        endReason: 'notCompleted',
    };
    return {
        fields: { code: 'S-002', birthYear: 1944, sex: 'M', heightCm: 176, notes: '' },
        visits: [
            [400, [createAbcTest(88), createChairStandTest(1), createWalkTest(1.08)]],
            [210, [createAbcTest(76), createPosturalTest(1.3), createWalkTest(0.92)]],
            [90, [createDynamicTest(WALK_VARIABILITY.high), createWalkTest(0.74)]],
            [
                5,
                [
                    createAbcTest(56),
                    lostBalance,
                    createDynamicTest(1, 20),
                    createWalkTest(0.55, { walkingAid: 'walker' }),
                ],
            ],
        ],
        falls: [
            [120, false, 'Slipped in the garden.'],
            [18, true, 'Fell on the stairs and bruised a hip.'],
        ],
    };
}

function createNewSubject(): DemoSubject {
    return {
        fields: { code: 'S-003', birthYear: 1958, sex: 'F', heightCm: null, notes: '' },
        visits: [],
        falls: [],
    };
}

/** The longest code and notes, with 500 results, for checking layouts and lists. */
function createLongRecordSubject(): DemoSubject {
    const code = 'Longitudinal-cohort-Ørsted <&> site-0042';
    const notes = 'Attends with a carer, who also keeps the falls diary. '.repeat(30).trim();
    const walks = Array.from({ length: 500 }, (_, index): DemoSubject['visits'][number] => {
        const velocityMps = 1.1 - index / 1000 + 0.06 * Math.sin(index * 1.7);
        const params = { phonePosition: 'operator' };
        return [
            1502 - 3 * index,
            [{ moduleId: 'walking', params, endS: 5 / velocityMps, endReason: 'operator' }],
        ];
    });
    return {
        fields: { code, birthYear: 1939, sex: 'M', heightCm: 171.5, notes },
        visits: walks,
        falls: Array.from({ length: 9 }, (_, index) => [
            30 + 100 * index,
            index % 3 === 0,
            notes.slice(0, 200),
        ]),
    };
}

async function loadSubject(services: AppServices, { fields, visits, falls }: DemoSubject) {
    const { database } = services;
    if (isCodeUsed(database, fields.code)) {
        return;
    }
    const subjectId = createId();
    upsertSubject(database, subjectId, fields, new Date(getTimeDaysAgo(visits[0]?.[0] ?? 9)));
    for (const [daysAgo, tests] of visits) {
        for (const [index, test] of tests.entries()) {
            const startedAt = getTimeDaysAgo(daysAgo, index * MINUTES_BETWEEN_TESTS);
            await recordTest(services, subjectId, { ...test, startedAt });
        }
    }
    for (const [daysAgo, isInjurious, note] of falls) {
        const date = dayjs(getTimeDaysAgo(daysAgo)).format(DATE_FORMAT);
        upsertFall(database, { id: createId(), subjectId, date, isInjurious, note });
    }
}

/** A recovering, a declining and a new subject. Every result comes from the real analysis. */
export async function loadDemoSubjects(services: AppServices): Promise<void> {
    for (const createSubject of [
        createRecoveringSubject,
        createDecliningSubject,
        createNewSubject,
    ]) {
        await loadSubject(services, createSubject());
    }
}

export function loadLongRecord(services: AppServices): Promise<void> {
    return loadSubject(services, createLongRecordSubject());
}
