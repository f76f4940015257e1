export const createLocalBilling = () => ({});

export const StoreSheet = () => null;
