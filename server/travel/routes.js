export function travelRoutes() {}
