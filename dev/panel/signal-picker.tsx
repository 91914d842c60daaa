import { useEffect, useState } from 'react';

import { runInSlices } from '@/analysis/computation';
import { PillButton } from '@/components/buttons/pill-button';
import { Notice } from '@/components/feedback/notice';
import { ChoiceList } from '@/components/forms/choice-list';
import { parseRecordingCsv } from '@/export/csv/parse';

import type { DevEnvironment } from '../environment';
import { GENERATED_SIGNALS, matchSignalToTest } from './replay-signals';

const MATCHING = 'Match the test';
const NO_REPLAY = 'No replay';

export function SignalPicker({ environment }: { environment: DevEnvironment }) {
    const { faults } = environment;
    // A phone has real sensors, so there replay is off until it is chosen.
    const [selection, setSelection] = useState(environment.dialogs ? MATCHING : NO_REPLAY);
    const [errorMessage, setErrorMessage] = useState('');
    const names = new Set([NO_REPLAY, MATCHING, ...Object.keys(GENERATED_SIGNALS), selection]);

    useEffect(
        () => (selection === MATCHING ? matchSignalToTest(faults) : undefined),
        [faults, selection],
    );

    const selectSignal = (name: string) => {
        const [, generateSignal] =
            Object.entries(GENERATED_SIGNALS).find(([key]) => key === name) ?? [];
        if (name !== selection) {
            faults.setState({ replaySamples: generateSignal?.() ?? null });
            setSelection(name);
        }
    };

    const replayCsv = async () => {
        setErrorMessage('');
        const text = await environment.pickCsvText();
        if (text !== null) {
            const { samples } = await runInSlices(parseRecordingCsv(text));
            faults.setState({ replaySamples: samples });
            setSelection(`CSV with ${samples.t.length} samples`);
        }
    };

    return (
        <>
            <ChoiceList
                label="Signal"
                choices={[...names].map((name) => ({ value: name, label: name }))}
                value={selection}
                onChange={selectSignal}
            />
            <PillButton
                variant="secondary"
                label="Replay a CSV file"
                onPress={() => replayCsv().catch((error: Error) => setErrorMessage(error.message))}
            />
            {errorMessage !== '' && <Notice isError message={errorMessage} />}
        </>
    );
}
