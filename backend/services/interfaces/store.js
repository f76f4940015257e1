export const STORE_METHODS = [];
