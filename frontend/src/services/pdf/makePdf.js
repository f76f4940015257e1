import { printPaper } from './printPaper';

// The rest of the bar is the printing, which reports nothing until it is done.
const GATHERING = 0.8;

const nextPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Gets a paper from `compose(onProgress)` and prints it. Resolves to the file, `{ uri, name, type }`. */
export async function makePdf(compose, onProgress, print = printPaper) {
  onProgress(0);
  const paper = await compose((fraction) => onProgress(fraction * GATHERING));
  onProgress(GATHERING);
  await nextPaint();
  return { uri: await print(paper), name: paper.fileName, type: 'pdf' };
}
