import { deviceShelf } from '../../services/storage';

const KEY = 'introSeen';

export const hasSeenIntro = () => deviceShelf.getItem(KEY) !== null;

export const noteIntroSeen = () => deviceShelf.setItem(KEY, 'true');
