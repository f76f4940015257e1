// A name given as text must match whole. A pattern may match a part.
export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const tap = (page, name) => button(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
