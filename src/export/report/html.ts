import { getPathAttributes, getTextAttributes } from '@/charts/shapes';
import type { Drawing } from '@/charts/shapes';
import { THEMES } from '@/theme/tokens';

/** Markup that is already escaped. */
class Html {
    constructor(readonly source: string) {}
}

type Content = Html | string | number | false | null | undefined | Content[];

function serialize(content: Content): string {
    if (content instanceof Html) {
        return content.source;
    }
    if (Array.isArray(content)) {
        return content.map(serialize).join('');
    }
    return String(content === false ? '' : (content ?? '')).replace(
        /[&<>"']/g,
        (character) => `&#${character.charCodeAt(0)};`,
    );
}

/** A template tag that escapes every value, except the results of other `html` templates. */
export function html(strings: TemplateStringsArray, ...values: Content[]): Html {
    return new Html(strings.map((text, index) => text + serialize(values[index])).join(''));
}

function renderAttributes(attributes: Record<string, string | number | undefined>): Html[] {
    return Object.entries(attributes)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => html` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
}

/** The same shapes that the screens draw, as inline SVG in the light palette. */
export function renderDrawing({ width, height, shapes }: Drawing): Html {
    const { colors } = THEMES.light;
    const elements = shapes.map((shape) =>
        'text' in shape
            ? html`<text${renderAttributes(getTextAttributes(shape, colors))}>${shape.text}</text>`
            : html`<path${renderAttributes(getPathAttributes(shape, colors))} />`,
    );
    return html`<svg viewBox="0 0 ${width} ${height}">${elements}</svg>`;
}
