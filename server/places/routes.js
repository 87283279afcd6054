export function placeRoutes() {}
