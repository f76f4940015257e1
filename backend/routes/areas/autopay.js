import { autopayInput, quoteInput, skipInput, turnOnInput } from '@doorsill/domain/schemas/autopay.js';
import { previewAutopay } from '../../controllers/autopay/previewAutopay.js';
import { runAutopay } from '../../controllers/autopay/runAutopay.js';
import { skipAutopay, unskipAutopay } from '../../controllers/autopay/skipAutopay.js';
import { turnOffAutopay } from '../../controllers/autopay/turnOffAutopay.js';
import { turnOnAutopay } from '../../controllers/autopay/turnOnAutopay.js';

export default {
  actions: {
    quote: { input: quoteInput, run: previewAutopay },
    turnOn: { input: turnOnInput, run: turnOnAutopay },
    turnOff: { input: autopayInput, run: turnOffAutopay },
    skip: { input: skipInput, run: skipAutopay },
    unskip: { input: skipInput, run: unskipAutopay },
  },
  sweep: { autopay: { collection: 'autopays', dueField: 'nextRunAt', run: runAutopay } },
};
