import { screen } from '@testing-library/react-native';

/** Text on the screen in front. Lower screens, and a screen under a sheet, do not count. */
export function expectText(text: string | RegExp): void {
    expect(screen.getAllByText(text)[0]).toBeVisible();
}

export function expectNoText(text: string | RegExp): void {
    expect(screen.queryAllByText(text).map(({ props }) => props.children)).toEqual([]);
}

/** The level that the Result's gauge announces. */
export function expectRisk(level: string): void {
    expect(screen.getByLabelText(/^Risk gauge/).props['aria-label']).toMatch(
        new RegExp(`, ${level}$`),
    );
}
