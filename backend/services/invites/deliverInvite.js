import { formatInviteCode } from '@doorsill/domain/invites/code.js';
import { inviteDeadline, inviteHeadline, inviteText } from '@doorsill/domain/invites/wording.js';
import { composeEmail } from '../notices/composeEmail.js';

const inviteEmail = (invite, lease) =>
  composeEmail({
    subject: `Your invite to pay rent for ${lease.propertyName}`,
    paragraphs: [inviteHeadline(lease), 'Open the link to see the terms, or enter this code in the app.'],
    code: formatInviteCode(invite.code),
    action: { label: 'See your invite', url: invite.link },
    footnote: `${inviteDeadline(invite.expiresAt, lease.timeZone)} If it isn’t meant for you, ignore this email.`,
  });

/** Sends the invite and notes on it how that went, so that the landlord can share it another way. */
export async function deliverInvite({ db, mail, sms }, invite, lease) {
  const envelope = { id: `invite_${invite.id}`, to: invite.address };
  let delivery = 'failed';
  try {
    if (invite.channel === 'email') await mail.send({ ...envelope, ...inviteEmail(invite, lease) });
    else await sms.send({ ...envelope, text: inviteText(invite, lease) });
    delivery = 'sent';
  } finally {
    await db.doc(`invites/${invite.id}`).update({ delivery });
  }
}
