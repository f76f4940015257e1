import { excerptOf } from '@doorsill/domain/messages/summary.js';

const MOVES = {
  submitted: 'Repair request reopened',
  acknowledged: 'Your landlord has seen your request',
  in_progress: 'Repair in progress',
  resolved: 'Repair marked resolved',
};

function toneOf({ open, stillAProblem, urgency }) {
  if (stillAProblem || (open && urgency === 'urgent')) return 'bad';
  return open ? 'brand' : 'good';
}

const aboutRequest = (titleOf) => (facts) => {
  const { role, request, place, name, text } = facts;
  return {
    topic: 'repairs',
    role,
    title: titleOf(facts),
    body: `“${request.title}” at ${place}.${text && ` ${name}: ${excerptOf(text)}`}`,
    link: { screen: 'Request', params: { requestId: request.id } },
    tone: toneOf(request),
  };
};

export default {
  requestSubmitted: aboutRequest(
    ({ request, name }) => `${request.urgency === 'urgent' ? 'Urgent' : 'New'} repair request from ${name}`,
  ),
  requestMoved: aboutRequest(({ request }) => MOVES[request.status]),
  requestNote: aboutRequest(() => 'New note on a repair'),
  requestStillAProblem: aboutRequest(({ name }) => `${name} says it’s still a problem`),
};
