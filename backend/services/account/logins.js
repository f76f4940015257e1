/** The Firebase Auth user with this `{ uid }`, `{ email }` or `{ phoneNumber }`, or null. */
export const findLogin = async ({ auth }, identifier) => (await auth.getUsers([identifier])).users[0] ?? null;
