export * from './model/catalog';
export * from './model/inventory';
export * from './model/sections';
