import { StyleSheet } from 'react-native-unistyles';

import { THEMES } from './tokens';

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        light: typeof THEMES.light;
        dark: typeof THEMES.dark;
    }
}

// This module must load before any module that calls `StyleSheet.create`.
StyleSheet.configure({ themes: THEMES, settings: { adaptiveThemes: true } });
