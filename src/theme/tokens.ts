const SHARED_COLORS = {
    accent: '#38bdf8',
    onAccent: '#0a0a0a',
    accentRaised: '#2fa3d6',
    lowSolid: '#22c55e',
    moderateSolid: '#f59e0b',
    highSolid: '#ef4444',
};

const LIGHT_COLORS = {
    ...SHARED_COLORS,
    page: '#f5f5f5',
    sheet: '#f5f5f5',
    card: '#ffffff',
    raised: '#e5e5e5',
    border: '#e5e5e5',
    text: '#0a0a0a',
    muted: '#5c5c5c',
    figure: '#b8b8b8',
    grid: '#d4d4d4',
    primary: '#0a0a0a',
    onPrimary: '#ffffff',
    accentLine: '#0369a1',
    accentTint: '#e0f2fe',
    low: '#166534',
    lowTint: '#dcfce7',
    lowBand: '#bbf0cd',
    moderate: '#92400e',
    moderateTint: '#fef3c7',
    moderateBand: '#fde3ae',
    high: '#b91c1c',
    highTint: '#fee2e2',
    highBand: '#fbcaca',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
    ...SHARED_COLORS,
    page: '#0a0a0a',
    sheet: '#101010',
    card: '#171717',
    raised: '#262626',
    border: '#2e2e2e',
    text: '#ffffff',
    muted: '#a3a3a3',
    figure: '#5c5c5c',
    grid: '#383838',
    primary: '#ffffff',
    onPrimary: '#0a0a0a',
    accentLine: '#38bdf8',
    accentTint: '#142c38',
    low: '#4ade80',
    lowTint: '#16301f',
    lowBand: '#1b472b',
    moderate: '#fbbf24',
    moderateTint: '#362b12',
    moderateBand: '#553d14',
    high: '#f87171',
    highTint: '#391c1c',
    highBand: '#572424',
};

export const FONT_FAMILIES = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extraBold: 'Inter_800ExtraBold',
};

interface TextStyle {
    fontSize: number;
    lineHeight: number;
    weight: keyof typeof FONT_FAMILIES;
    /** Upper limit of the system's text scaling. Text that is already large scales less. */
    maxScale: number;
}

export const TEXT_STYLES = {
    display: { fontSize: 72, lineHeight: 80, weight: 'extraBold', maxScale: 1 },
    score: { fontSize: 52, lineHeight: 58, weight: 'extraBold', maxScale: 1 },
    title: { fontSize: 34, lineHeight: 41, weight: 'extraBold', maxScale: 1.15 },
    value: { fontSize: 28, lineHeight: 34, weight: 'extraBold', maxScale: 1.3 },
    heading: { fontSize: 21, lineHeight: 27, weight: 'bold', maxScale: 1.5 },
    lead: { fontSize: 19, lineHeight: 26, weight: 'regular', maxScale: 1.6 },
    strong: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: 2 },
    body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
    label: { fontSize: 15, lineHeight: 20, weight: 'semibold', maxScale: 2 },
    detail: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
    badge: { fontSize: 13, lineHeight: 18, weight: 'semibold', maxScale: 2 },
    tab: { fontSize: 12, lineHeight: 16, weight: 'medium', maxScale: 1.4 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const METRICS = {
    space: (units: number) => units * 4,
    radius: { field: 18, card: 28, pill: 999 },
    size: { target: 44, pill: 56 },
};

export const THEMES = {
    light: { ...METRICS, colors: LIGHT_COLORS },
    dark: { ...METRICS, colors: DARK_COLORS },
};
