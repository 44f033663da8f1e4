/** The routes of an Express router and its nested routers, as "METHOD /path". */
export function listRoutes({ stack = [] }): string[] {
  return stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : listRoutes(handle),
  );
}
