export * from './model/permissions';
