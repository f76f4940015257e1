import { SERVICES_URL } from '../environment.js';
import { connectServices } from '../rpc.js';

export const remoteServices = connectServices(SERVICES_URL);
