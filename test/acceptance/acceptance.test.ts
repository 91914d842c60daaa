import { screen } from '@testing-library/react-native';

import { writeEndpoint } from '@/export/cloud/endpoint';
import { THEMES } from '@/theme/tokens';

import { generateStanding } from '../../dev/signals/standing';
import { generateWalk } from '../../dev/signals/walking';
import { advanceTime, launchApp, services } from '../support/app';
import {
    answerDialog,
    answerQuestions,
    fillField,
    getControl,
    press,
    recordFor,
    setFaults,
    startTest,
} from '../support/operator';
import {
    addResult,
    addSubject,
    createTimedWalk,
    ENDPOINT_URL,
    expectNothingStored,
    listAssessments,
    openNewSubject,
    openResult,
    readLatestCsv,
} from '../support/records';

function readLiveMetrics() {
    return screen.getAllByText(/^\d+\.\d+$/).map((element) => Number(element.props.children));
}

test('1. a fresh install is empty, and an added subject appears in the list', async () => {
    await launchApp();
    expect(screen.getByText('No subjects yet – add one to start.')).toBeVisible();

    await press('Add subject');
    await fillField('Code', 'S-001');
    await press('Save');
    await press('Back');

    expect(screen.getByRole('heading', { name: 'Subjects' })).toBeVisible();
    expect(getControl('S-001')).toBeVisible();
});

test('2. a second subject with the same code is refused', async () => {
    addSubject({ code: 'S-001' });
    await launchApp();

    await press('Add subject');
    await fillField('Code', 'S-001');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/code (is )?already used/i);
});

test('3. an ABC of all 50 scores 50, high risk, on a red gauge', async () => {
    await openNewSubject('setup/abc');

    await press('Start');
    await answerQuestions(Array(16).fill(50));

    const gauge = screen.getByLabelText('Risk gauge: score 50 out of 100, High');
    expect(gauge.findAllByProps({ stroke: THEMES.light.colors.highSolid })).not.toEqual([]);
    expect(listAssessments()).toMatchObject([
        { primaryValue: 50, riskScore: 50, riskLevel: 'high' },
    ]);
});

test('4. an ABC with 10 answers is incomplete and has no risk level', async () => {
    await openNewSubject('setup/abc');

    await press('Start');
    await answerQuestions([...Array(10).fill(70), ...Array(6).fill(null)]);
    await answerDialog('Finish without a score');

    expect(screen.getByText('Incomplete')).toBeVisible();
    expect(screen.queryByLabelText(/^Risk gauge/)).toBeNull();
    expect(listAssessments()).toMatchObject([{ riskLevel: null, riskScore: null }]);
});

test('5. the default 5 m, stopped at 5.0 s, is 1.00 m/s and low risk', async () => {
    await openNewSubject('setup/walking', generateWalk({ durationS: 6 }).samples);

    await recordFor(5);
    await press('Save');

    expect(screen.getByText('1.00 m/s')).toBeVisible();
    expect(screen.getByLabelText(/^Risk gauge.*Low$/)).toBeVisible();
    expect(listAssessments()).toMatchObject([{ durationS: 5, params: { distanceM: 5 } }]);
});

test('6. a walk stopped after 0.5 s is invalid, and nothing is saved', async () => {
    await openNewSubject('setup/walking');

    await recordFor(0.5);

    expect(screen.getByText('Invalid time')).toBeVisible();
    expectNothingStored();
});

test('7. a 30 s postural test updates live and saves all sensors in one CSV', async () => {
    await openNewSubject('setup/postural', generateStanding({ durationS: 31 }));
    const readPaths = () =>
        screen
            .getByLabelText(/^Stabilogram/)
            .findAll(({ props }) => props.d)
            .map(({ props }) => props.d);

    await startTest();
    await advanceTime(2);
    const [earlierMetrics, earlierPaths] = [readLiveMetrics(), readPaths()];
    await advanceTime(8);
    expect(readPaths()).not.toEqual(earlierPaths);
    expect(
        readLiveMetrics().filter((value, index) => value !== earlierMetrics[index]),
    ).toHaveLength(3);
    await advanceTime(20);
    await press('Save');

    const [header, firstRow] = (await readLatestCsv()).split(/\r?\n/);
    expect(header).toBe('t,accX,accY,accZ,gyroX,gyroY,gyroZ,roll,pitch,yaw,gravX,gravY,gravZ');
    expect(firstRow).toMatch(/^(-?[\d.]+,){12}-?[\d.]+$/);
    expect(services.documents.listPaths()).toHaveLength(1);
    expect(listAssessments()).toMatchObject([{ status: 'saved', durationS: 30 }]);
});

test('8. the file name "baseline visit" is refused, and "baseline-visit" saves', async () => {
    await openNewSubject('setup/walking');
    await recordFor(5);

    await fillField('File name', 'baseline visit');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/cannot hold a space/);
    expect(listAssessments()).toEqual([]);

    await fillField('File name', 'baseline-visit');
    await press('Save');
    expect(services.documents.listPaths()).toEqual(['recordings/2027-06-15/baseline-visit.csv']);
});

test('9. dynamic stability stopped at 20 s fails as too short', async () => {
    await openNewSubject('setup/dynamic', generateWalk({ durationS: 21 }).samples);

    await recordFor(20);
    await press('Save');

    expect(screen.getByText('Recording too short')).toBeVisible();
    expect(screen.getByText(/^Strides found: 1[78]\./)).toBeVisible();
    expect(listAssessments()).toMatchObject([{ status: 'failed', riskLevel: null }]);
});

test('10. without motion permission, walking explains it and the ABC still runs', async () => {
    await setFaults({ motionAccess: 'denied' });
    await openNewSubject();

    await press(/^Walking test/);
    expect(screen.getByText('Motion access needed')).toBeVisible();

    await press('Back');
    await press(/^ABC test/);
    await press('Start');
    await answerQuestions(Array(16).fill(90));
    expect(screen.getByLabelText('Risk gauge: score 10 out of 100, Low')).toBeVisible();
});

test('11. a cloud export is pending in airplane mode, and done after reconnecting', async () => {
    await writeEndpoint(services, { url: ENDPOINT_URL, token: null });
    await setFaults({ isOffline: true });
    await openResult();

    await press('Export');
    await press('Cloud');
    expect(screen.getByText('Upload pending')).toBeVisible();

    await setFaults({ isOffline: false });
    expect(screen.getByText('Uploaded')).toBeVisible();
    expect(services.network.requests).toMatchObject([{ url: ENDPOINT_URL }]);
});

test('12. deleting a subject removes its assessments and files', async () => {
    await addResult(addSubject(), createTimedWalk(1));
    await launchApp();

    await press('S-001');
    await press('Edit subject');
    await press('Delete subject');
    await answerDialog('Delete');

    expect(screen.getByText('No subjects yet – add one to start.')).toBeVisible();
    expectNothingStored();
});
