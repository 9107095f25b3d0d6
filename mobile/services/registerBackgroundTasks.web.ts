/** A browser runs the app only while its tab is open, so there is no task to register. */
export function registerBackgroundTasks(): void {}
