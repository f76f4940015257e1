export const createLocalGateway = () => ({});

export const ProcessorSheet = () => null;
