import { atomically } from '../../services/atomic.js';

export async function createAccount(context, { displayName, role }) {
  const { uid, now } = context;
  const login = await context.auth.getUser(uid);

  await atomically(context, async (work) => {
    if (await work.get(`users/${uid}`)) return;
    work.create(`users/${uid}`, {
      email: login.email ?? null,
      phone: login.phoneNumber ?? null,
      displayName,
      roles: [role],
      twoFactorEnabled: false,
      twoFactorKey: null,
      processorCustomerId: null,
      createdAt: now,
    });
  });
}
