import { clear, createStore } from 'idb-keyval';

const files = createStore('doorsill', 'files');

export const eraseSavedFiles = () => clear(files);
