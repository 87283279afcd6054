// A browser runs nothing once its tab is closed.
export async function startBackgroundAlerts() {}
export async function stopBackgroundAlerts() {}
