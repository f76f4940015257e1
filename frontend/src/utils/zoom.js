/** Multiples of the size at which a page fits the screen's width. */
const STEPS = [1, 1.5, 2, 3, 4];

export const [MIN_ZOOM, MAX_ZOOM] = [STEPS[0], STEPS.at(-1)];

// A pinch ends anywhere, and a step that close would look like no step.
const NEAR = 0.05;

export const withinZoomRange = (zoom) => Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);

export const stepAbove = (zoom) => STEPS.find((step) => step > zoom + NEAR);
export const stepBelow = (zoom) => STEPS.findLast((step) => step < zoom - NEAR);
