export * from './check-offer-text.js';
export * from './check-terms.js';
export * from './rules.js';
export * from './schemas.js';
