import { hasPassword } from '../../services/account/logins.js';
import { atomically } from '../../services/atomic.js';

export async function createAccount(context, { displayName, role }) {
  const { uid, now } = context;
  const login = await context.auth.getUser(uid);

  await atomically(context, async (work) => {
    const [user, closure] = await work.getAll([`users/${uid}`, `closures/${uid}`]);
    if (user || closure) return;
    work.create(`users/${uid}`, {
      email: login.email ?? null,
      phone: login.phoneNumber ?? null,
      displayName,
      roles: [role],
      hasPassword: hasPassword(login),
      twoFactorEnabled: false,
      twoFactorChannel: null,
      twoFactorKey: null,
      recoveryCodesLeft: 0,
      processorCustomerId: null,
      deletionRequestedAt: null,
      createdAt: now,
    });
  });
}
