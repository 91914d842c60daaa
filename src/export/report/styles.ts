import { html } from './html';

/** Black on white, with risk told by words and shapes. It fits the printable area of A4 and Letter. */
export const REPORT_STYLES = html`<style>
    @page {
        margin: 12mm;
    }
    * {
        box-sizing: border-box;
        margin: 0;
    }
    body {
        font:
            8.5pt/1.35 Inter,
            -apple-system,
            Roboto,
            Helvetica,
            Arial,
            sans-serif;
        color: #0a0a0a;
        overflow-wrap: anywhere;
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
    }
    h1 {
        font-size: 19pt;
        line-height: 1.15;
        letter-spacing: -0.02em;
    }
    h2 {
        font-size: 11pt;
        margin: 10pt 0 4pt;
        break-after: avoid;
    }
    h3 {
        font-size: 9.5pt;
    }
    svg {
        display: block;
        width: 100%;
    }
    .muted {
        color: #404040;
    }
    .value {
        font-size: 13pt;
        font-weight: 800;
    }
    .columns {
        display: flex;
        gap: 12pt;
        break-inside: avoid;
    }
    .fill {
        flex: 1;
        min-width: 0;
    }
    .overall {
        align-items: center;
        margin-top: 8pt;
        padding: 8pt 12pt;
        border: 1.5pt solid;
        border-radius: 10pt;
    }
    .result .columns {
        align-items: center;
    }
    .result {
        break-inside: avoid;
        padding: 4pt 0;
        border-top: 0.5pt solid #a3a3a3;
    }
    .gauge {
        position: relative;
        width: 72pt;
        text-align: center;
    }
    .gauge .value {
        margin-top: -18pt;
    }
    .trend {
        width: 190pt;
    }
    .stabilogram {
        width: 170pt;
    }
    .methods {
        break-inside: avoid;
    }
    .methods p {
        margin-bottom: 2pt;
        font-size: 7.5pt;
    }
</style>`;
