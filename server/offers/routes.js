export function offerRoutes() {}
