export const offersFeature = { routes: [] };
