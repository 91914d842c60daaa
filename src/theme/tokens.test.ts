import { THEMES } from './tokens';

const SURFACES = ['page', 'sheet', 'card', 'raised'];
const TINTS = ['accentTint', 'lowTint', 'moderateTint', 'highTint'];

/** Each colour that the components and the charts use for text, and what it can lie on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
    text: [...SURFACES, ...TINTS],
    muted: [...SURFACES, ...TINTS],
    accentLine: [...SURFACES, 'accentTint'],
    low: ['card', 'lowTint'],
    moderate: ['card', 'moderateTint'],
    high: [...SURFACES, 'highTint'],
    onPrimary: ['primary'],
    onAccent: ['accent', 'accentRaised'],
};

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
        const value = parseInt(digits, 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
    const luminances = hexColors.map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computes the contrast of a published example', () => {
    expect(computeContrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(THEMES))('the %s theme', (_, { colors }) => {
    test.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
        'gives %s a contrast of 4.5 on %j',
        (textColor, backgrounds) => {
            const lowContrastBackgrounds = backgrounds.filter(
                (background) => !(computeContrast(colors[textColor], colors[background]) >= 4.5),
            );

            expect(lowContrastBackgrounds).toEqual([]);
        },
    );
});
