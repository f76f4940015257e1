import { createBackend } from '@doorsill/backend/backend.js';
import { toCloudFunctions } from '@doorsill/backend/routes/cloudFunctions.js';
import { remoteServices } from '../services/remote.js';
import { bareTransaction } from './bareTransaction.js';
import { mediaMirror } from './mediaMirror.js';

const backend = createBackend({ adapters: remoteServices });

export default { ...toCloudFunctions(backend), bareTransaction, mediaMirror: mediaMirror(backend) };
