/** US Letter. Every length in a paper is in points. */
export const PAGE = { width: 612, height: 792, margin: 48 };

export const BODY_WIDTH = PAGE.width - 2 * PAGE.margin;

/** Dark ink on white or pale grounds only, so that a paper also reads from a printer that skips backgrounds. */
export const INKS = {
  text: '#1A2744',
  soft: '#5F6C80',
  brand: '#1E4678',
  sill: '#FF9A1F',
  hairline: '#D8E2F0',
  wash: '#EEF2F8',
  good: '#15803D',
  waiting: '#92400E',
  bad: '#B91C1C',
  underWay: '#1D4ED8',
};

export const LETTERING = {
  figure: { size: 26, bold: true, color: INKS.brand },
  name: { size: 20, bold: true, color: INKS.brand },
  title: { size: 15, bold: true, color: INKS.text },
  heading: { size: 11.5, bold: true, color: INKS.brand },
  strong: { size: 10, bold: true, color: INKS.text },
  body: { size: 10, bold: false, color: INKS.text },
  cell: { size: 9, bold: false, color: INKS.text },
  total: { size: 9, bold: true, color: INKS.text },
  caption: { size: 9, bold: false, color: INKS.soft },
  label: { size: 8.5, bold: true, color: INKS.soft },
};

export const MARK_SIZE = 32;

/** The app's icon: a doorway standing on the sill. */
export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 75 75">
<rect width="75" height="75" rx="18" fill="${INKS.brand}"/>
<path d="M23.5 52.5v-23a14 14 0 0 1 28 0v23z" fill="white"/>
<circle cx="45" cy="39" r="2" fill="${INKS.brand}"/>
<rect x="16.5" y="54.5" width="42" height="5" rx="2.5" fill="${INKS.sill}"/>
</svg>`;
