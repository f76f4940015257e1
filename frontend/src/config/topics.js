const look = (label, icon, tenant, landlord = tenant) => ({ label, icon, covers: { tenant, landlord } });

/** How each topic of notice is shown, and what it covers in each role. */
export const TOPIC_LOOKS = {
  reminders: look(
    'Reminders',
    'alarm-outline',
    '3 days before rent is due, the day before and on the day',
    'The morning after rent goes unpaid',
  ),
  payments: look(
    'Payments',
    'card-outline',
    'Receipts and changes to autopay',
    'Rent received, failed or returned',
  ),
  lease: look(
    'Lease',
    'key-outline',
    'Changes to your rent or dates',
    'Invites accepted and changes to a lease',
  ),
  repairs: look('Repairs', 'construct-outline', 'Progress on your requests', 'New requests and notes'),
  messages: look('Messages', 'chatbubbles-outline', 'From your landlord', 'From your tenants'),
  documents: look('Documents', 'document-text-outline', 'New and replaced papers'),
};
