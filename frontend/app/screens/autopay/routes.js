export default { Autopay: { path: 'autopay/:leaseId' } };
