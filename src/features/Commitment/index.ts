export * from './model';
export {useCancelChange} from './hooks/useCancelChange';
export {DelaySelector} from './ui/DelaySelector';
export {EraseDialog} from './ui/EraseDialog';
