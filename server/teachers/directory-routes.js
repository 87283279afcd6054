export function directoryRoutes() {}
