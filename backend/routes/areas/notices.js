export default { actions: {} };
