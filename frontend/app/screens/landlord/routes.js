export default {
  LateLeases: { path: 'unpaid' },
  Statement: { path: 'statement' },
};
