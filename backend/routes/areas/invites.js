import {
  addInviteInput,
  inviteCodeInput,
  removeTenantInput,
  resendInviteInput,
  revokeInviteInput,
} from '@doorsill/domain/schemas/invites.js';
import { acceptInvite } from '../../controllers/invites/acceptInvite.js';
import { addInvite } from '../../controllers/invites/addInvite.js';
import { noteExpiry } from '../../controllers/invites/noteExpiry.js';
import { previewInvite } from '../../controllers/invites/previewInvite.js';
import { removeTenant } from '../../controllers/invites/removeTenant.js';
import { resendInvite } from '../../controllers/invites/resendInvite.js';
import { revokeInvite } from '../../controllers/invites/revokeInvite.js';

export default {
  actions: {
    preview: { access: 'anyone', input: inviteCodeInput, run: previewInvite },
    accept: { input: inviteCodeInput, run: acceptInvite },
    add: { access: 'landlord', input: addInviteInput, run: addInvite },
    resend: { access: 'landlord', input: resendInviteInput, run: resendInvite },
    revoke: { access: 'landlord', input: revokeInviteInput, run: revokeInvite },
    removeTenant: { access: 'landlord', input: removeTenantInput, run: removeTenant },
  },
  sweep: { inviteExpiries: { collection: 'invites', dueField: 'expiryNoticeAt', run: noteExpiry } },
};
