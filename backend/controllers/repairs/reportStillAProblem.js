import { Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { appendNote } from '../../services/requests.js';

/** A tenant cannot reopen a request. This flags it and tells the landlord, who can. */
export function reportStillAProblem(context, input) {
  function check(request, lease) {
    if (!lease.tenantIds.includes(context.uid))
      throw new Refusal('forbidden', 'Only a tenant can report this.');
    if (request.open) throw new Refusal('still_open', 'This request is open. Add a note to it instead.');
    return { stillAProblem: true };
  }
  const note = { ...input, kind: 'still_a_problem', noticeKind: 'requestStillAProblem', check };
  return atomically(context, (work) => appendNote(work, context, note));
}
