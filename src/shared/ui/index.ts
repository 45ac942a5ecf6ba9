export * from './components';
export * from './display';
export * from './hooks';
export * from './theme';
