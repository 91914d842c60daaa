import { runToCompletion } from '@/analysis/computation';
import { getModule } from '@/analysis/modules';

import { MAX_ROW_COUNT, parseRecordingCsv } from './parse';
import { readCapture } from './summary';

const HEADER = 't,accX,accY,accZ\n';
const TEXT = `${HEADER}0,0.5,9.81,-1\n0.01,,9.8,2e-3\n#params.distanceM,7.5\n`;

const parseCsv = (text) => runToCompletion(parseRecordingCsv(text));

function readValues(text) {
    const { samples, params } = readCapture(getModule('walking'), parseCsv(text));
    const { t, accX, accZ, gyroX } = samples;
    return [[...t], [...accX], [...accZ], [...gyroX], params.distanceM];
}

test.each([
    ['only t and acc', TEXT],
    ['a BOM', `\uFEFF${TEXT}`],
    ['CRLF', TEXT.replaceAll('\n', '\r\n')],
    ['blank lines', `\n${TEXT.replaceAll('\n', '\n\n , ,,\n')}`],
    ['a title', `Visit 2, left\n${TEXT}`],
    ['semicolons and decimal commas', TEXT.replaceAll(',', ';').replace(/(\d)\./g, '$1,')],
    ['tabs in all but the summary rows', TEXT.replace(/(?<!#.*),/g, '\t')],
    ['quotes', TEXT.replace(/[^,\n]+/g, '"$&"')],
    ['a padded summary row', TEXT.replace('7.5', '7.5,,')],
    ['a decimal comma in a summary row', TEXT.replace('7.5', '7,5')],
    ['other columns', TEXT.replace(/^t/m, 'id,t').replace(/^0/gm, 'x,0')],
])('reads a file with %s', (_, text) => {
    expect(readValues(text)).toEqual([[0, 0.01], [0.5, NaN], [-1, 0.002], [NaN, NaN], 7.5]);
});

test.each([
    ['', 'Line 1: expected a header'],
    ['t,accX,accZ\n', 'Line 1: the header lacks column accY'],
    ['t,accX,accY,accZ,accX\n', 'column accX appears twice'],
    [`${HEADER}\n0,1,x,3\n`, 'Line 3, column accY: "x" is not a number'],
    [`${HEADER}0,1,2\n`, 'Line 2 has 3 cells'],
    [`${HEADER}0,01,1,2,3\n`, 'Line 2 has 5 cells'],
    [`${HEADER}0,"1,2,3\n`, 'Line 2: Quoted field unterminated'],
    ['itemIndex,value\n17,50\n', 'Line 2: itemIndex 17'],
    ['itemIndex,value\n1,\n1,50\n', 'Line 3: itemIndex 1 is repeated'],
    ['itemIndex,value\n1,110\n', 'Line 2: value 110 is outside 0-100'],
])('refuses %j', (text, message) => {
    expect(() => parseCsv(text)).toThrow(message);
});

test('names the right line deep in a file', () => {
    expect(() => parseCsv(`${HEADER}${'0,1,2,3\n'.repeat(600)}x,1,2,3`)).toThrow('Line 602,');
});

test('refuses more than 500,000 rows before it reads any', () => {
    const computation = parseRecordingCsv(HEADER + '0,1,2,3\n'.repeat(MAX_ROW_COUNT + 1));

    expect(() => computation.next()).toThrow('the limit is 500000');
});

test('refuses a file of a later format', () => {
    expect(() => readValues(`${TEXT}#formatVersion,2`)).toThrow('#formatVersion is 2');
});
