import { inviteCodeInput } from '@doorsill/domain/schemas/invites.js';
import { acceptInvite } from '../../controllers/invites/acceptInvite.js';
import { previewInvite } from '../../controllers/invites/previewInvite.js';

export default {
  actions: {
    preview: { access: 'anyone', input: inviteCodeInput, run: previewInvite },
    accept: { input: inviteCodeInput, run: acceptInvite },
  },
};
