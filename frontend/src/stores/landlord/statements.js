import { statementPaper } from '@doorsill/domain/papers/statement.js';
import { gatherStatement } from '@doorsill/domain/statements/gather.js';
import { call } from '../../services/api';

export const fetchStatement = (scope, onProgress) =>
  gatherStatement(scope, (input) => call('statements.lines', input), onProgress);

export const fetchStatementPaper = async ({ source, today }, onProgress) =>
  statementPaper(await fetchStatement(source, onProgress), today);

export const fileStatement = ({ propertyId = null, period }) =>
  call('statements.file', { propertyId, period });
