import {
  addDocumentInput,
  removeDocumentInput,
  renameDocumentInput,
} from '@doorsill/domain/schemas/documents.js';
import { addDocument } from '../../controllers/documents/addDocument.js';
import { removeDocument } from '../../controllers/documents/removeDocument.js';
import { renameDocument } from '../../controllers/documents/renameDocument.js';

export default {
  actions: {
    add: { input: addDocumentInput, run: addDocument },
    rename: { input: renameDocumentInput, run: renameDocument },
    remove: { input: removeDocumentInput, run: removeDocument },
  },
};
