import {
  addNoteInput,
  createRequestInput,
  moveRequestInput,
  stillAProblemInput,
} from '@doorsill/domain/schemas/repairs.js';
import { addNote } from '../../controllers/repairs/addNote.js';
import { createRequest } from '../../controllers/repairs/createRequest.js';
import { moveRequest } from '../../controllers/repairs/moveRequest.js';
import { reportStillAProblem } from '../../controllers/repairs/reportStillAProblem.js';

export default {
  actions: {
    create: { input: createRequestInput, run: createRequest },
    move: { access: 'landlord', input: moveRequestInput, run: moveRequest },
    addNote: { input: addNoteInput, run: addNote },
    stillAProblem: { input: stillAProblemInput, run: reportStillAProblem },
  },
};
