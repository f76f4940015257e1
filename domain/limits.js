const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  minCents: 100,
  maxChargeCents: 25_000_000,
  pdfBytes: 25 * MEGABYTE,
  photoBytes: 40 * MEGABYTE,
  unitsPerProperty: 500,
  tenantsPerLease: 8,
  freeProperties: 3,
  lastDueDay: 28,
  name: 80,
  address: 200,
  description: 1000,
  message: 2000,
  photosPerRequest: 3,
  codesPerHour: 5,
  invitesPerDay: 600,
};
