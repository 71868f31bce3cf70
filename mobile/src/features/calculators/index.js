export { usePolicy } from './use-policy';

export const calculatorsFeature = { routes: [] };
