const ofOwnProperty = { allow: ['landlord'], input: ({ propertyId }) => ({ propertyId, period: '2027-01' }) };

export default { 'statements.lines': ofOwnProperty, 'statements.file': ofOwnProperty };
