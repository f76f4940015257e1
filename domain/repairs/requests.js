export const REQUEST_STEPS = ['submitted', 'acknowledged', 'in_progress', 'resolved'];

export const REQUEST_CATEGORIES = [
  'plumbing',
  'electrical',
  'climate',
  'appliance',
  'locks',
  'building',
  'pests',
  'other',
];

/** Least pressing first. */
export const URGENCIES = ['low', 'normal', 'urgent'];

/** Any later step; or, from resolved, back to submitted once. */
export function movesFrom({ status, reopened }) {
  if (status === 'resolved') return reopened ? [] : ['submitted'];
  return REQUEST_STEPS.slice(REQUEST_STEPS.indexOf(status) + 1);
}

/** The fields that change when a request makes `move`, which is `{ id, status, text, createdAt }`. */
export function afterMove(request, move) {
  const sequence = request.sequence + 1;
  return {
    status: move.status,
    open: move.status !== 'resolved',
    reopened: request.reopened || request.status === 'resolved',
    stillAProblem: false,
    history: [...request.history, { ...move, sequence }],
    sequence,
    updatedAt: move.createdAt,
  };
}

/** Moves and notes together, newest first. While older notes are still to be loaded, older moves wait for them. */
export function timelineOf(request, notes, hasOlderNotes) {
  const from = hasOlderNotes ? notes.at(-1).sequence : 0;
  return [...request.history, ...notes]
    .filter(({ sequence }) => sequence >= from)
    .sort((a, b) => b.sequence - a.sequence);
}
