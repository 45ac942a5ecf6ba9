export * from './lockApps';
