export default { Upgrade: { path: 'upgrade' } };
