import 'react-native-unistyles/mocks';
import '@/theme/unistyles';

// The preset's `jest.fn` would keep every one of the React scheduler's calls in memory.
performance.now = Date.now;

// Each factory runs only in a test that imports its module.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// expo-router's testing library installs this mock too. It lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Each SVG element is a native view, so a host component of its name stands for it.
jest.mock('react-native-svg', () => {
    const shapes = ['Circle', 'Ellipse', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'];
    const containers = ['Svg', 'G', 'Defs', 'ClipPath', 'LinearGradient', 'RadialGradient', 'Stop'];
    const elements = Object.fromEntries([...shapes, ...containers].map((name) => [name, name]));
    return { __esModule: true, default: 'Svg', Text: 'SvgText', ...elements };
});
jest.mock('@gorhom/bottom-sheet', () =>
    jest.requireActual<typeof import('./bottom-sheet')>('./bottom-sheet'),
);

// Nothing is laid out in jest, so FlashList gets a viewport that is tall enough for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const viewport = { x: 0, y: 0, width: 390, height: 5000 };
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: () => viewport,
        measureFirstChildLayout: () => viewport,
        measureItemLayout: () => ({ ...viewport, height: 70 }),
    };
});
