export const PROJECT_ID = 'demo-doorsill';

export const USUAL_PORTS = {
  app: 8081,
  services: 8090,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  firestoreSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

/** Stacks whose offsets differ by a multiple of 1000 can run side by side. */
export const portsAt = (offset) =>
  Object.fromEntries(Object.entries(USUAL_PORTS).map(([name, port]) => [name, port + offset]));
