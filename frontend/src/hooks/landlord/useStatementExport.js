import { statementCsv } from '@doorsill/domain/statements/csv.js';
import { statementFileName } from '@doorsill/domain/statements/statement.js';
import { useState } from 'react';
import { textFile } from '../../services/fileExport';
import { fetchStatement, fetchStatementPaper, fileStatement } from '../../stores/landlord/statements';
import { useFileExport } from '../documents/useFileExport';
import { usePdf } from '../documents/usePdf';
import { useToday } from '../useClock';

export function useStatementPdf(scope) {
  const today = useToday();
  return usePdf(async (onProgress) => {
    await fileStatement(scope);
    return fetchStatementPaper({ source: scope, today }, onProgress);
  });
}

export function useStatementCsv(scope) {
  const [progress, setProgress] = useState(null);
  const actions = useFileExport(async () => {
    setProgress(0);
    const statement = await fetchStatement(scope, setProgress).finally(() => setProgress(null));
    return textFile({ name: statementFileName(statement), type: 'csv', text: statementCsv(statement.lines) });
  });
  return { ...actions, progress };
}
