import { createBackend } from './backend.js';
import { toCloudFunctions } from './routes/cloudFunctions.js';

/** Takes the adapters for the processor, stores, push, mail, SMS and files, and returns the Cloud Functions. */
export const createFunctions = (adapters) => toCloudFunctions(createBackend({ adapters }));
