export async function mailLater() {}
