import { t } from '@/locale';

import { ProgressBar } from './progress-bar';
import { PillButton } from '../buttons/pill-button';
import { Card } from '../primitives/card';

interface TaskProgressProps {
    label: string;
    progress: number;
    /** Omitted while the task cannot be cancelled. */
    onCancel?: () => void;
}

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps) {
    return (
        <Card title={label} caption={`${Math.round(progress * 100)}${t('units.percent')}`}>
            <ProgressBar label={label} progress={progress} />
            <PillButton
                variant="secondary"
                size="small"
                label={t('common.cancel')}
                disabled={!onCancel}
                onPress={onCancel}
            />
        </Card>
    );
}
