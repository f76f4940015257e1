export const createLocalPush = () => ({});
