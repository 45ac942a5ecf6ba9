export * from './model';
export * from './ui/QuickStartModal';
