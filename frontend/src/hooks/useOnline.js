import { useStore } from 'zustand';
import { connectionStore, isOnline, syncStore } from '../stores/connection';

export const useOnline = () => useStore(connectionStore, isOnline);

export const useSyncedAt = () => useStore(syncStore, (state) => state.syncedAt);
