import { dayIn } from '@doorsill/domain/calendar/dates.js';
import pMap from 'p-map';

/**
 * Lengthens a landlord's history without living through it: each of their payments is entered again in each of
 * `months`, `copies` times. Only the ledger is written, which is all that statements and the chart read.
 */
export async function repeatPayments({ db, list }, landlord, { months, copies = 1 }) {
  const payments = await list('ledger', { landlordId: landlord.uid, type: 'payment' });
  let serial = 0;

  function enterMonth(month) {
    const batch = db.batch();
    for (const payment of Array(copies).fill(payments).flat()) {
      serial += 1;
      const id = `${payment.id}_copy_${serial}`;
      const confirmationNumber = `DS-COPY-${String(serial).padStart(4, '0')}`;
      batch.create(db.doc(`ledger/${id}`), {
        ...payment,
        id,
        confirmationNumber,
        month,
        date: dayIn(month, 1 + (serial % 5)),
      });
    }
    return batch.commit();
  }
  await pMap(months, enterMonth, { concurrency: 2 });
}
