import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState } from 'react';

import { Notice } from '@/components/feedback/notice';
import { t } from '@/locale';

const REST_S = 30;

/** Counts down a suggested rest from the moment it mounts. It never holds the operator back. */
export function RestNotice() {
    const [remainingS, setRemainingS] = useState(REST_S);
    useEffect(() => {
        const interval = setInterval(() => setRemainingS((value) => Math.max(value - 1, 0)), 1000);
        return () => clearInterval(interval);
    }, []);
    return (
        <Notice
            icon={Hourglass}
            message={remainingS > 0 ? t('sequence.rest', { remainingS }) : t('sequence.rested')}
        />
    );
}
