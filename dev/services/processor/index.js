export const createLocalProcessor = () => ({ catchUp: async () => {} });
