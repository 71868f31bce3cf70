export const ordersFeature = { routes: [] };
