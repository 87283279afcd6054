// What only a browser's page has: see page.web.js.

export const needsHttps = false;
export function reloadPage() {}
export function watchOnline() {}
export function askBeforeLeaving() {}
export function keepAppCurrent() {}
export const mayHaveOpenedItself = () => false;
