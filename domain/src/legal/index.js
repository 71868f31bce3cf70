export * from './citations.js';
