export * from './queue-search.js';
export * from './threads.js';
