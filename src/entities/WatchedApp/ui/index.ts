export * from './formatAppNames';
