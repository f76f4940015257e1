const LONG_EDGE = 1600;

export const JPEG_QUALITY = 0.7;

/** The size to which a photo shrinks, or null where it is small enough already. */
export function shrunkSize({ width, height }) {
  const scale = LONG_EDGE / Math.max(width, height);
  const scaled = (edge) => Math.max(1, Math.round(edge * scale));
  return scale < 1 ? { width: scaled(width), height: scaled(height) } : null;
}
