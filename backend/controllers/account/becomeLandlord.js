import { FieldValue } from 'firebase-admin/firestore';

/** Anyone may let a property. The tenant role comes with accepting an invite. */
export async function becomeLandlord({ db, uid }) {
  await db.doc(`users/${uid}`).update({ roles: FieldValue.arrayUnion('landlord') });
}
