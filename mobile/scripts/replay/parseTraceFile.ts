import type { LocationFix } from 'types/location';

const COLUMNS = ['elapsed_s', 'lat', 'lon', 'accuracy_m', 'speed_mps'] as const;

type Column = (typeof COLUMNS)[number];

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const MAX_QUOTED_LENGTH = 40;
const MAX_MAGNITUDES: Record<Column, number> = {
  elapsed_s: 1e10,
  lat: 90,
  lon: 180,
  accuracy_m: 1e10,
  speed_mps: 1e10,
};

interface TableFormat {
  header: string[];
  delimiter: string;
  decimalMark: '.' | ',';
}

/** `trim` also removes a byte order mark. */
function splitCells(line: string, delimiter: string): string[] {
  return line
    .split(delimiter)
    .map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
}

function readFormat(lines: string[], headerIndex: number): TableFormat {
  const headerLine = lines[headerIndex].toLowerCase();
  const delimiter = headerLine.match(/[,;\t]/)?.[0] ?? ',';
  const header = splitCells(headerLine, delimiter);
  const missingColumns = COLUMNS.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `line ${headerIndex + 1}: the header lacks ${missingColumns.join(', ')}; expected ${COLUMNS.join(',')}`,
    );
  }
  // Spreadsheets write semicolons where the comma is the decimal mark.
  const hasDecimalCommas =
    delimiter === ';' &&
    !lines.slice(headerIndex).some((line) => line.includes('.'));
  return { header, delimiter, decimalMark: hasDecimalCommas ? ',' : '.' };
}

function parseRow(
  { header, decimalMark }: TableFormat,
  cells: string[],
  lineNumber: number,
): LocationFix {
  if (cells.length !== header.length) {
    throw new Error(
      `line ${lineNumber}: expected ${header.length} cells, found ${cells.length}`,
    );
  }

  const getCell = (column: Column): string => cells[header.indexOf(column)];

  function parseNumber(column: Column): number {
    const cell = getCell(column);
    const numberText = cell.replace(decimalMark, '.');
    const limit = MAX_MAGNITUDES[column];
    if (
      !DECIMAL_PATTERN.test(numberText) ||
      Math.abs(Number(numberText)) > limit
    ) {
      const quotedCell = JSON.stringify(cell.slice(0, MAX_QUOTED_LENGTH));
      throw new Error(
        `line ${lineNumber}: ${column} must be a number from -${limit} to ${limit}, found ${quotedCell}`,
      );
    }
    return Number(numberText);
  }

  return {
    timestampMs: Math.round(parseNumber('elapsed_s') * 1000),
    lat: parseNumber('lat'),
    lon: parseNumber('lon'),
    accuracyM: getCell('accuracy_m') ? parseNumber('accuracy_m') : null,
    speedMps: getCell('speed_mps') ? parseNumber('speed_mps') : null,
  };
}

/** Parses a CSV trace. An empty `accuracy_m` or `speed_mps` is a value that the device did not report. */
export function parseTraceFile(text: string): LocationFix[] {
  const lines = text.split(/\r\n|\r|\n/);
  // A title may precede the header.
  const headerIndex = Math.max(
    lines.findIndex((line) => /elapsed_s/i.test(line)),
    0,
  );
  const format = readFormat(lines, headerIndex);
  const fixes = lines.flatMap((line, index) => {
    const cells = splitCells(line, format.delimiter);
    const isDataRow = index > headerIndex && cells.some((cell) => cell !== '');
    return isDataRow ? [parseRow(format, cells, index + 1)] : [];
  });
  if (fixes.length === 0) {
    throw new Error('the file has a header but no fixes');
  }
  return fixes;
}
