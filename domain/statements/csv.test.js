import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { statementCsv } from './csv.js';

const LINE = {
  date: '2027-04-20',
  type: 'return',
  propertyName: 'Café "Söhne", East',
  unitLabel: '1-2',
  tenantName: '=SUM(A1)',
  confirmationNumber: 'DS-4HW9-T2MC',
  collectedCents: -102410,
  depositCents: 0,
  feeCents: -5,
  note: '=A1',
  revisedOn: null,
};

test('text stays text and negative amounts stay numbers', () => {
  expect(statementCsv([LINE]).split('\r\n')).toEqual([
    '\uFEFFDate,Type,Property,Unit,Tenant,Confirmation,Rent collected,Fee paid by tenant,Net,Deposit held,Note,Revised',
    `2027-04-20,Return,"Café ""Söhne"", East",Unit 1-2,"'=SUM(A1)",DS-4HW9-T2MC,-1024.10,-0.05,-1024.10,0.00,"'=A1",`,
  ]);
});

test.each(['+1+1', '-2+3', '-1.00+A1', '@SUM(A1)', '\t=1', '=1\n+2'])(
  'the name %j is no formula',
  (tenantName) => {
    const { data } = Papa.parse(statementCsv([{ ...LINE, tenantName }]), { header: true });
    expect(data).toMatchObject([{ Tenant: `'${tenantName}` }]);
  },
);
