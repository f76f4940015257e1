import { deviceStore } from './savedStore';

/** `appearance` is `system`, `light` or `dark`. */
export const appearanceStore = deviceStore('appearance', { appearance: 'system' });
