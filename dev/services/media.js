export const createLocalMedia = () => ({});
