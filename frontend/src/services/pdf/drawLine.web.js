const PIXELS_PER_POINT = 4;
const LINE_HEIGHT = 1.3;

const piecesOf = (text, granularity) =>
  [...new Intl.Segmenter(undefined, { granularity }).segment(text)].map(({ segment }) => segment);

function wrap(text, fits) {
  const pieces = piecesOf(text, 'word').flatMap((word) => (fits(word) ? word : piecesOf(word, 'grapheme')));
  const rows = [''];
  for (const piece of pieces) {
    if (fits(rows.at(-1) + piece)) rows.push(rows.pop() + piece);
    else rows.push(piece.trimStart());
  }
  return rows.filter(Boolean);
}

/** A line in a script that pdfmake's font lacks, such as Chinese or Arabic, drawn with the browser's own fonts. */
export function drawLine({ text, size, bold, color }, maxWidth) {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d');
  const font = `${bold ? 600 : 400} ${size * PIXELS_PER_POINT}px Roboto, Arial, sans-serif`;
  const pixelsOf = (row) => Math.ceil(Object.assign(pen, { font }).measureText(row).width) + 1;

  function pictureOf(row) {
    Object.assign(canvas, { width: pixelsOf(row), height: size * LINE_HEIGHT * PIXELS_PER_POINT });
    Object.assign(pen, { font, fillStyle: color }).fillText(row, 0, 0.95 * size * PIXELS_PER_POINT);
    return { image: canvas.toDataURL(), width: canvas.width / PIXELS_PER_POINT };
  }

  return { stack: wrap(text, (row) => pixelsOf(row) <= maxWidth * PIXELS_PER_POINT).map(pictureOf) };
}
