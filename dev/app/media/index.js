import { PROJECT_ID } from '../../ports.js';
import { host, ports } from '../launcherLink.js';
import { createMirroredStore } from './mirroredStore.js';

const mirrorUrl = `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/mediaMirror`;

export const createLocalMediaStore = ({ idToken }) => createMirroredStore({ idToken, mirrorUrl });
