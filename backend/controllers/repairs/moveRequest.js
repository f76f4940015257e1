import { Refusal } from '@doorsill/domain/refusal.js';
import { afterMove, movesFrom } from '@doorsill/domain/repairs/requests.js';
import { atomically } from '../../services/atomic.js';
import { readRequest, tellOthers } from '../../services/requests.js';

function whyNot(request, status) {
  if (status === request.status) return 'The request has that status already.';
  if (status === 'submitted' && !request.open)
    return 'A request can be reopened only once. Ask your tenant for a new one.';
  return 'A request only moves forward.';
}

export const moveRequest = (context, { id, requestId, status, text }) =>
  atomically(context, async (work) => {
    const { request, lease } = await readRequest(work, context, requestId);
    if (lease.landlordId !== context.uid)
      throw new Refusal('forbidden', 'Only the landlord can change a request’s status.');
    if (request.history.some((move) => move.id === id)) return;
    if (!movesFrom(request).includes(status)) throw new Refusal('wrong_step', whyNot(request, status));

    const changes = afterMove(request, { id, status, text, createdAt: context.now });
    work.update(`requests/${requestId}`, changes);
    tellOthers(work, context, { kind: 'requestMoved', request: { ...request, ...changes }, lease, text });
  });
