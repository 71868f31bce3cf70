export * from './order-schemas.js';
export * from './order-state.js';
export * from './order-transitions.js';
