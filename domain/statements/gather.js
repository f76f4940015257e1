/** A whole statement from `fetchPage(input)`, which runs `statements.lines`. `onProgress` hears how much is in. */
export async function gatherStatement({ propertyId = null, period }, fetchPage, onProgress) {
  const { head, lines, next } = await fetchPage({ propertyId, period });

  for (let after = next; after;) {
    onProgress?.(Math.min(lines.length / head.lineCount, 1));
    const page = await fetchPage({ propertyId, period, after });
    lines.push(...page.lines);
    after = page.next;
  }
  return { ...head, propertyId, period, lines };
}
