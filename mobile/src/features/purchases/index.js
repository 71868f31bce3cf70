export const purchasesFeature = { routes: [] };
