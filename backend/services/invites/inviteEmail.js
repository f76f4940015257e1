import { formatInviteCode } from '@doorsill/domain/invites/code.js';
import { inviteDeadline, inviteHeadline, inviteText } from '@doorsill/domain/invites/wording.js';
import escapeHtml from 'escape-html';

const BUTTON_STYLE =
  'display:inline-block;padding:14px 24px;border-radius:14px;background:#FF9A1F;color:#1A2744;font-weight:700;text-decoration:none';

export const inviteEmail = (invite, lease) => ({
  // A subject is a header, in which a name's line break would start another.
  subject: `Your invite to pay rent for ${lease.propertyName}`.replace(/\s+/g, ' '),
  text: inviteText(invite, lease),
  html: `<div style="font:16px/1.5 system-ui,sans-serif;max-width:480px">
  <p>${escapeHtml(inviteHeadline(lease))}</p>
  <p><a href="${escapeHtml(invite.link)}" style="${BUTTON_STYLE}">See your invite</a></p>
  <p>Or enter this code in the app: <strong>${formatInviteCode(invite.code)}</strong></p>
  <p>${inviteDeadline(invite, lease)} If it isn’t meant for you, ignore this email.</p>
</div>`,
});
