export * from './model/storageStatus';
