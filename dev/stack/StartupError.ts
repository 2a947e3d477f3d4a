/** A failure whose message alone tells the developer what to fix. */
export class StartupError extends Error {}
