import { createGateway } from './gateway.js';
import { presentSheet } from './ProcessorSheet.js';

export { ProcessorSheet } from './ProcessorSheet.js';

export const createLocalGateway = (server) => createGateway(server, presentSheet);
