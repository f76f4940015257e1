/** How many rows a list reads at a time. */
export const PAGE_SIZE = 20;
