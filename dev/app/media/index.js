export const createLocalMediaStore = () => ({});
