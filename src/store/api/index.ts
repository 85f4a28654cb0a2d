export * from './api-error';
export { api } from './cache-rules';
export * from './generated';
export * from './paged-lists';
