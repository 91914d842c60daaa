import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
    listeners.clear();
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
        if (type === 'change') {
            listeners.add(listener);
        }
        return { remove: () => void listeners.delete(listener) };
    });
});

export function emitAppState(state: AppStateStatus): void {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
}
