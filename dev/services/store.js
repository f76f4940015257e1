export const createLocalStore = () => ({});
