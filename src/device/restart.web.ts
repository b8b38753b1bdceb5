/** SQLite's worker cannot recover from a failed start, so the page loads again. */
export const restart = (): void => window.location.reload();
