import { statementInput, statementLinesInput } from '@doorsill/domain/schemas/statements.js';
import { fileStatement } from '../../controllers/statements/fileStatement.js';
import { listLines } from '../../controllers/statements/listLines.js';

export default {
  actions: {
    lines: { access: 'landlord', input: statementLinesInput, run: listLines },
    file: { access: 'landlord', input: statementInput, run: fileStatement },
  },
};
