export * from './ai-input.js';
export * from './contact-details.js';
export * from './radicals.js';
