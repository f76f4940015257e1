const SHARED = {
  action: '#FF9A1F',
  onAction: '#1A2744',
  onNavy: '#FFFFFF',
  softOnNavy: '#C9D6E8',
  totalOnNavy: '#FFB454',
  underWayOnNavy: '#9CC3F0',
  washOnNavy: 'rgba(255, 255, 255, 0.16)',
  badge: '#C62828',
  scrim: 'rgba(10, 18, 32, 0.6)',
};

export const PALETTES = {
  light: {
    ...SHARED,
    scheme: 'light',
    page: '#F4F6FA',
    card: '#FFFFFF',
    inset: '#EEF2F8',
    text: '#1A2744',
    soft: '#5F6C80',
    hairline: '#D8E2F0',
    outline: '#7F8CA0',
    brand: '#1E4678',
    onBrand: '#FFFFFF',
    brandTint: '#E8F0FA',
    bar: '#1E4678',
    block: '#1E4678',
    good: '#15803D',
    goodTint: '#ECFDF3',
    waiting: '#92400E',
    waitingTint: '#FDF3E3',
    bad: '#B91C1C',
    badTint: '#FEF2F2',
    underWay: '#1D4ED8',
    underWayTint: '#EFF6FF',
    softTint: '#EEF2F8',
    cardEdge: '#EAEFF6',
    cardShadow: '0 2px 8px rgba(26, 39, 68, 0.05)',
  },
  dark: {
    ...SHARED,
    scheme: 'dark',
    page: '#0B0F17',
    card: '#151B27',
    inset: '#1D2534',
    text: '#F2F4F8',
    soft: '#9AA8BD',
    hairline: '#2A3446',
    outline: '#6B7A92',
    brand: '#8DBDEB',
    onBrand: '#0A1220',
    brandTint: '#16283F',
    bar: '#101B2D',
    block: '#183A63',
    good: '#4ADE80',
    goodTint: '#10281B',
    waiting: '#FBBF5A',
    waitingTint: '#2E2310',
    bad: '#F98A8A',
    badTint: '#331719',
    underWay: '#93B8FD',
    underWayTint: '#16233F',
    softTint: '#1D2534',
    cardEdge: '#2A3446',
    cardShadow: undefined,
  },
};

/** A tone is `brand`, `soft`, `good`, `waiting`, `bad` or `underWay`: a colour with a pale ground of its own. */
export const tintOf = (palette, tone) => palette[`${tone}Tint`];

export const RADIUS = { field: 12, button: 14, card: 16, block: 20, sheet: 24, pill: 999 };
export const SPACE = { margin: 16, gap: 12 };
export const SIZE = { touch: 44, button: 52, column: 520 };

export const TYPE = {
  balance: { fontSize: 34, lineHeight: 42, fontWeight: '800' },
  total: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  link: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.7, textTransform: 'uppercase' },
};
