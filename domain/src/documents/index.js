export * from './engine.js';
export { DOCUMENT_PARAGRAPH_LENGTH } from './fields.js';
