export * from './hooks/useAppDetailsRefresh';
export * from './model';
export * from './ui/AppPickerSheet';
