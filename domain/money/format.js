const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export const formatMoney = (cents) => `${cents < 0 ? '−' : ''}${dollars.format(Math.abs(cents) / 100)}`;
