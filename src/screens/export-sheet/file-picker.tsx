import Circle from 'lucide-react-native/icons/circle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useState } from 'react';

import { PillButton } from '@/components/buttons/pill-button';
import { Group } from '@/components/primitives/group';
import { Icon } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import type { SizedFile } from '@/export/archive';
import { t } from '@/locale';
import { formatFileSize } from '@/locale/format';

/** Few at first, so that the destinations below stay in view. */
const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 20;

interface FilePickerProps {
    files: SizedFile[];
    chosenIds: string[];
    onChange: (ids: string[]) => void;
}

export function FilePicker({ files, chosenIds, onChange }: FilePickerProps) {
    const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
    return (
        <>
            <Group>
                {files.slice(0, visibleCount).map(({ id, fileName, sizeBytes }) => {
                    const isChosen = chosenIds.includes(id);
                    return (
                        <ListRow
                            key={id}
                            role="checkbox"
                            aria-checked={isChosen}
                            title={fileName}
                            titleVariant="badge"
                            subtitle={
                                sizeBytes === null
                                    ? t('exporting.missing')
                                    : formatFileSize(sizeBytes)
                            }
                            accessory={
                                <Icon
                                    icon={isChosen ? CircleCheckBig : Circle}
                                    size={22}
                                    color={isChosen ? 'accentLine' : 'muted'}
                                />
                            }
                            onPress={() =>
                                onChange(
                                    isChosen
                                        ? chosenIds.filter((other) => other !== id)
                                        : [...chosenIds, id],
                                )
                            }
                        />
                    );
                })}
            </Group>
            {visibleCount < files.length && (
                <PillButton
                    variant="plain"
                    size="small"
                    label={t('exporting.showMore')}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </>
    );
}
