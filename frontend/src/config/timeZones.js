const US_ZONES = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'America/Adak': 'Aleutian',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Atlantic',
  'Pacific/Guam': 'Guam',
  'Pacific/Pago_Pago': 'Samoa',
};

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

const timeZoneName = (zone) => `${US_ZONES[zone] ?? zone.split('/').at(-1).replace(/_/g, ' ')} time`;

/** The zones of the United States, after any of `others` that is not among them. */
export function timeZoneOptions(...others) {
  const zones = new Set([...others.filter((zone) => !US_ZONES[zone]), ...Object.keys(US_ZONES)]);
  return [...zones].map((value) => ({ value, label: timeZoneName(value) }));
}
