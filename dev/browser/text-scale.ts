import { Dimensions } from 'react-native';

interface Fiber {
    memoizedProps: { maxFontSizeMultiplier?: number } | null;
    return: Fiber | null;
}

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the element's components. */
function findMaxScale(element: HTMLElement): number | undefined {
    const [, ownFiber] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    for (let fiber: Fiber | null = ownFiber; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.maxFontSizeMultiplier) {
            return fiber.memoizedProps.maxFontSizeMultiplier;
        }
    }
    return undefined;
}

function scaleText(element: HTMLElement, fontScale: number): void {
    const maxScale = findMaxScale(element);
    if (maxScale !== undefined && !element.dataset.isScaled) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = Math.min(fontScale, maxScale);
        element.dataset.isScaled = 'true';
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
}

/** Stands in for the system's text size, which a browser lacks. Open the app with `?textScale=2`. */
export function emulateTextScale(fontScale: number): void {
    if (fontScale === 1) {
        return;
    }
    Object.assign(Dimensions.get('window'), { fontScale });
    Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
    new MutationObserver(() =>
        document
            .querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea')
            .forEach((element) => scaleText(element, fontScale)),
    ).observe(document.body, { childList: true, subtree: true });
}
