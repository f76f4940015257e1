export const CATEGORY_LOOKS = {
  plumbing: { label: 'Plumbing', icon: 'water', tone: 'underWay', example: 'Kitchen tap leaks' },
  electrical: { label: 'Electrical', icon: 'flash', tone: 'waiting', example: 'Bedroom outlet is dead' },
  climate: { label: 'Heat & air', icon: 'thermometer', tone: 'bad', example: 'Radiator stays cold' },
  appliance: { label: 'Appliance', icon: 'restaurant', tone: 'good', example: 'Oven won’t heat' },
  locks: { label: 'Locks', icon: 'key', tone: 'waiting', example: 'Front door key sticks' },
  building: { label: 'Building', icon: 'hammer', tone: 'brand', example: 'Window won’t close' },
  pests: { label: 'Pests', icon: 'bug', tone: 'good', example: 'Ants in the pantry' },
  other: { label: 'Other', icon: 'ellipsis-horizontal', tone: 'soft', example: 'Mailbox door is loose' },
};

export const URGENCY_LOOKS = {
  low: { label: 'Can wait', icon: 'leaf', tone: 'soft', detail: 'Whenever it’s convenient' },
  normal: { label: 'Normal', icon: 'calendar', tone: 'brand', detail: 'In the next few days' },
  urgent: {
    label: 'Urgent',
    icon: 'flash',
    tone: 'bad',
    detail: 'Unsafe, or causing damage. For fire or gas, call 911 first.',
  },
};

export const STILL_A_PROBLEM = { label: 'Still a problem', icon: 'alert-circle', tone: 'bad' };

export const optionsOf = (looks) => Object.entries(looks).map(([value, look]) => ({ value, ...look }));
