import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import type { Trial } from '@/analysis/history/balance-sequence';
import type { Stance } from '@/analysis/sway/stance';
import { RoundButton } from '@/components/buttons/round-button';
import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { t } from '@/locale';
import { describeOutcome } from '@/locale/describe-result';

export function describeCondition({ eyes, surface }: Stance): string {
    return t(`sequence.conditions.${eyes}-${surface}`);
}

export function describeTrialOutcome({ entry }: Trial): string {
    if (!entry) {
        return t('sequence.notRecorded');
    }
    return entry.endReason === 'notCompleted' ? t('sequence.lostBalance') : describeOutcome(entry);
}

interface TrialListProps {
    trials: Trial[];
    /** -1 once the sequence is finished. */
    currentIndex: number;
    skippedIndices: number[];
    onRepeat: (index: number) => void;
}

export function TrialList({ trials, currentIndex, skippedIndices, onRepeat }: TrialListProps) {
    return (
        <Group>
            {trials.map((trial, index) => {
                const condition = describeCondition(trial.stance);
                const isCurrent = index === currentIndex;
                const isSkipped = skippedIndices.includes(index);
                const status = isCurrent ? 'current' : isSkipped ? 'skipped' : 'pending';
                return (
                    <ListRow
                        key={condition}
                        title={condition}
                        color={isCurrent ? 'accentLine' : 'text'}
                        subtitle={
                            trial.entry && !isCurrent
                                ? describeTrialOutcome(trial)
                                : t(`sequence.${status}`)
                        }
                        accessory={
                            !isCurrent &&
                            (trial.entry || isSkipped) && (
                                <RoundButton
                                    icon={RotateCcw}
                                    background="raised"
                                    label={t('sequence.repeatTrial', { condition })}
                                    onPress={() => onRepeat(index)}
                                />
                            )
                        }
                    />
                );
            })}
        </Group>
    );
}
