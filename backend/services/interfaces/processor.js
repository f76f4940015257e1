export const PROCESSOR_METHODS = [];
