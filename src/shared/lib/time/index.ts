export * from './calendar';
export * from './format';
export * from './intervals';
export * from './units';
