export * from './citations.js';
export * from './questions.js';
