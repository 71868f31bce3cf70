export * from './eligibility.js';
export * from './feed.js';
export * from './matching.js';
export * from './order-policies.js';
export * from './schemas.js';
