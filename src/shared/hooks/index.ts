export * from './storeHooks';
export * from './useDevice';
