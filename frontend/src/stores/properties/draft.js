import { accountStore } from '../savedStore';

/** A new property that waits for the upgrade, as it was typed. A store can take days to approve a purchase. */
const draftStore = accountStore('propertyDraft', { draft: null });

export const readDraft = () => draftStore.getState().draft;

export const keepDraft = (draft) => draftStore.setState({ draft });
