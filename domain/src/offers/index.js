export * from './check-terms.js';
export * from './rules.js';
