/** One measured figure of a validation suite. */
export interface Figure {
    name: string;
    /** NaN when the analysis gave no value, which always fails. */
    value: number;
    /** Printed after the numbers, such as `%` or `ms`. */
    unit: string;
    decimals: number;
    direction: 'lowerIsBetter' | 'higherIsBetter';
    /** The requirement. A miss is printed but does not fail the run. */
    target: number;
    /** The worst accepted value. A figure beyond it fails the run. */
    regressionLimit: number;
}

function isWithinLimit({ value, direction }: Figure, limit: number): boolean {
    return direction === 'lowerIsBetter' ? value <= limit : value >= limit;
}

export function hasRegressed(figure: Figure): boolean {
    return !isWithinLimit(figure, figure.regressionLimit);
}

function getVerdict(figure: Figure): string {
    if (hasRegressed(figure)) {
        return 'FAILED';
    }
    return isWithinLimit(figure, figure.target) ? 'ok' : 'misses target';
}

function formatCells(figure: Figure): string[] {
    const formatValue = (value: number) =>
        `${value.toFixed(figure.decimals)} ${figure.unit}`.trim();
    const comparator = figure.direction === 'lowerIsBetter' ? '≤' : '≥';
    return [
        figure.name,
        Number.isNaN(figure.value) ? 'no result' : formatValue(figure.value),
        `${comparator} ${formatValue(figure.target)}`,
        `${comparator} ${formatValue(figure.regressionLimit)}`,
        getVerdict(figure),
    ];
}

/** A plain-text table with one row per figure. */
export function formatFigures(title: string, figures: Figure[]): string {
    const header = [title, 'Measured', 'Target', 'Regression limit', ''];
    const rows = [header, ...figures.map(formatCells)];
    const widths = header.map((_, column) => Math.max(...rows.map((row) => row[column].length)));
    const formatRow = (row: string[]) =>
        row.map((cell, column) => cell.padEnd(widths[column])).join('  ');
    return rows.map((row) => formatRow(row).trimEnd()).join('\n');
}
