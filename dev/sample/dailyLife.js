import { MINUTE } from '@doorsill/domain/durations.js';
import { givenDocument } from '../scenarios/documents.js';
import { givenMessages, readThread } from '../scenarios/messages.js';
import { givenPhoto } from '../scenarios/photos.js';
import { givenRequest, moveRequest } from '../scenarios/repairs.js';

/** Puts repairs, conversations and papers on the timeline. */
export function planDailyLife(world, timeline, rosa, { maya, daniel, priya, june }) {
  /** `moves` are `[days ago, status, note]`. */
  function repair(story, daysAgo, { photos = [], ...fields }, moves = []) {
    let requestId;
    timeline.daysAgo(daysAgo, async () => {
      const { tenant, leaseId } = story;
      const photoKeys = await Promise.all(photos.map((scene) => givenPhoto(world, tenant, leaseId, scene)));
      requestId = await givenRequest(tenant, { ...fields, leaseId, photoKeys });
    });
    for (const [days, status, note] of moves)
      timeline.daysAgo(days, () => moveRequest(rosa, requestId, status, note));
  }

  /** Whoever wrote last has read the rest. */
  const talk = (story, daysAgo, lines) =>
    timeline.daysAgo(daysAgo, async () => {
      const start = (await world.services.clock.now()) - lines.length * 4 * MINUTE;
      await givenMessages(
        world,
        story.leaseId,
        lines.map(([from, text], index) => ({ from, text, sentAt: start + index * 4 * MINUTE })),
      );
      await readThread(world, lines.at(-1)[0], story.leaseId);
    });

  const paper = (person, daysAgo, title) =>
    timeline.daysAgo(daysAgo, () =>
      givenDocument(world, person, { leaseId: maya.leaseId, kind: 'other', title }),
    );

  paper(rosa, 60, 'House rules');
  paper(maya.tenant, 58, 'Renter’s insurance');

  repair(
    maya,
    60,
    {
      title: 'Bedroom radiator stays cold',
      description: 'The others heat up as usual.',
      category: 'climate',
      photos: ['radiator'],
    },
    [
      [60, 'acknowledged'],
      [58, 'resolved', 'Bled it and replaced the valve.'],
    ],
  );
  repair(
    maya,
    2,
    {
      title: 'Kitchen tap leaks',
      description: 'It drips all night and the cabinet below is getting damp.',
      urgency: 'urgent',
      photos: ['tap', 'cabinet'],
    },
    [
      [2, 'acknowledged'],
      [1, 'in_progress', 'A plumber is booked for Friday at 9.'],
    ],
  );
  repair(daniel, 1, {
    title: 'Hallway light flickers',
    description: 'A new bulb did not help.',
    category: 'electrical',
  });

  talk(june, 9, [
    [june.tenant, 'May I put a small sign in the front window?'],
    [rosa, 'Of course. Anything up to two feet wide is fine.'],
  ]);
  talk(maya, 2, [[maya.tenant, 'Hi Rosa, I have sent a request about the kitchen tap.']]);
  talk(maya, 1, [
    [rosa, 'Thanks for the photos. A plumber can come on Friday at 9. Does that work?'],
    [maya.tenant, 'Friday works. I’ll be home until noon.'],
    [rosa, 'Booked. His name is Sal.'],
  ]);
  talk(priya, 1, [
    [priya.tenant, 'Sorry about the rent. My pay comes in at the end of the week and I’ll send it then.'],
  ]);
}
