import { statementTitle } from '@doorsill/domain/statements/statement.js';
import { atomically } from '../../services/atomic.js';
import { ownProperty } from '../../services/properties/ownership.js';

/** Lists the statement in the landlord's documents. Exporting it again renews that one entry. */
export function fileStatement(context, { propertyId, period }) {
  const { uid, user, now } = context;
  const id = `statement_${uid}_${propertyId ?? 'all'}_${period}`;

  return atomically(context, async (work) => {
    const [property] = await Promise.all([
      propertyId && ownProperty(work, context, propertyId),
      work.get(`documents/${id}`),
    ]);
    const source = {
      type: 'statement',
      period,
      propertyId,
      propertyName: property?.name ?? null,
      addressText: property?.addressText ?? null,
      ownerName: user.displayName,
    };
    const document = {
      id,
      kind: 'statement',
      title: statementTitle(source),
      source,
      fileKey: null,
      scopeId: uid,
      landlordId: uid,
      leaseId: null,
      propertyId,
      createdAt: now,
    };
    work.save(`documents/${id}`, document);
    return document;
  });
}
