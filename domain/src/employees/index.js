export * from './headcount.js';
export * from './life-cycle.js';
export * from './schemas.js';
export * from './search.js';
