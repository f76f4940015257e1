import Papa from 'papaparse';
import { unitName } from '../words.js';
import { lineName, netCentsOf } from './statement.js';

// Without it Excel reads the file in the machine's own code page, and "Café" is garbled.
const BYTE_ORDER_MARK = '\uFEFF';

// Whatever a spreadsheet would run, except a negative amount, which has to stay a number.
const FORMULA = /^(?!-\d+\.\d\d$)[=+\-@\t\r\n]/;

const dollars = (cents) => (cents / 100).toFixed(2);

const COLUMNS = {
  Date: (line) => line.date,
  Type: lineName,
  Property: (line) => line.propertyName,
  // A bare "1-2" or "007" would turn into a date or a number.
  Unit: (line) => unitName(line.unitLabel),
  Tenant: (line) => line.tenantName,
  Confirmation: (line) => line.confirmationNumber,
  'Rent collected': (line) => dollars(line.collectedCents),
  'Fee paid by tenant': (line) => dollars(line.feeCents),
  Net: (line) => dollars(netCentsOf(line)),
  'Deposit held': (line) => dollars(line.depositCents),
  Note: (line) => line.note,
  Revised: (line) => line.revisedOn,
};

/** One row for each line and no row of totals, so that a column can be sorted and summed as it stands. */
export function statementCsv(lines) {
  const data = lines.map((line) => Object.values(COLUMNS).map((cell) => cell(line)));
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS), ...data], { escapeFormulae: FORMULA });
}
