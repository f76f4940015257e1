export default {
  NewRequest: { path: 'repairs/new' },
  Request: { path: 'repairs/:requestId' },
};
