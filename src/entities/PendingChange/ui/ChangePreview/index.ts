export * from './ChangePreview';
