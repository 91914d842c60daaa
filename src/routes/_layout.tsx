export { RenderErrorScreen as ErrorBoundary } from '@/screens/errors/render-error';
export { RootLayout as default } from '@/screens/navigation/root-layout';

/** A screen that a link opens has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
