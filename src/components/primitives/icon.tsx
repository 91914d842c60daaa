import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
    const { theme } = useUnistyles();
    return (
        <View aria-hidden>
            <Glyph size={size} color={theme.colors[color]} />
        </View>
    );
}
