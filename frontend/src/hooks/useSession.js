import { useStore } from 'zustand';
import { profileStore } from '../stores/accountData';
import { sessionStore } from '../stores/session';

export const useSessionPhase = () => useStore(sessionStore, (state) => state.phase);

export const useUid = () => useStore(sessionStore, (state) => state.uid);

/** The signed-in user's own record. */
export const useProfile = () => useStore(profileStore, (state) => state.profile);

/** The role in view, which is always one that the server has granted. */
export const useRole = () =>
  useStore(profileStore, ({ profile, role }) => (profile?.roles.includes(role) ? role : profile?.roles[0]));

export const switchRole = (role) => profileStore.setState({ role });
