import { periodName } from '@doorsill/domain/statements/periods.js';
import { ALL_PROPERTIES } from '@doorsill/domain/statements/statement.js';
import { atomically } from '../../services/atomic.js';
import { fileDocument } from '../../services/documents/fileDocument.js';
import { ownProperty } from '../../services/properties/ownership.js';

/** Lists the statement in the landlord's documents, once however often it is exported. */
export function fileStatement(context, { propertyId, period }) {
  const id = `statement_${context.uid}_${propertyId ?? 'all'}_${period}`;

  return atomically(context, async (work) => {
    const [property, filed] = await Promise.all([
      propertyId && ownProperty(work, context, propertyId),
      work.get(`documents/${id}`),
    ]);
    if (!filed) {
      fileDocument(work, context, {
        id,
        kind: 'statement',
        title: `${periodName(period)} · ${property?.name ?? ALL_PROPERTIES}`,
        source: { type: 'statement', propertyId, period },
        ownerId: context.uid,
        property,
      });
    }
    return { documentId: id };
  });
}
