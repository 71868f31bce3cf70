export * from './constants.js';
export * from './funds.js';
export * from './invite-codes.js';
export * from './schemas.js';
