export const partnersFeature = { routes: [] };
