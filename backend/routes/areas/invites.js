import { inviteCodeInput, resendInviteInput, revokeInviteInput } from '@doorsill/domain/schemas/invites.js';
import { acceptInvite } from '../../controllers/invites/acceptInvite.js';
import { noteExpiry } from '../../controllers/invites/noteExpiry.js';
import { previewInvite } from '../../controllers/invites/previewInvite.js';
import { resendInvite } from '../../controllers/invites/resendInvite.js';
import { revokeInvite } from '../../controllers/invites/revokeInvite.js';

export default {
  actions: {
    preview: { access: 'anyone', input: inviteCodeInput, run: previewInvite },
    accept: { input: inviteCodeInput, run: acceptInvite },
    resend: { access: 'landlord', input: resendInviteInput, run: resendInvite },
    revoke: { access: 'landlord', input: revokeInviteInput, run: revokeInvite },
  },
  sweep: { inviteExpiries: { collection: 'invites', dueField: 'expiryNoticeAt', run: noteExpiry } },
};
