export const advisersFeature = { routes: [] };
