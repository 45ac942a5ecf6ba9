export * from './model/appStatus';
export * from './model/blockReasons';
export * from './model/blockState';
export * from './model/evaluateBlock';
export * from './model/leaving';
export * from './model/overlayStep';
