import { deviceStore } from './savedStore';

/** Where an invite link or a tapped notice leads: `{ screen, params, role, leaseId }`. It waits out sign-in. */
export const destinationStore = deviceStore('destination', { destination: null });

export const goWhenSignedIn = (destination) => destinationStore.setState({ destination });
