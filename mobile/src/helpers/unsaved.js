const holds = new Set();

/** Notes work that a reload of the page would lose. Returns the function to call once it would not. */
export function holdWork() {
  const release = () => void holds.delete(release);
  holds.add(release);
  return release;
}

export const hasUnsavedWork = () => holds.size > 0;
