import { randomUUID } from 'node:crypto';

export default {
  'messages.announce': {
    allow: ['landlord'],
    input: ({ propertyId }) => ({ id: randomUUID(), propertyId, text: 'The water is off at noon.' }),
  },
};
