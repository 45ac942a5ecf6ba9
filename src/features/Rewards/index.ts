export {usePurchase} from './hooks/usePurchase';
export * from './model';
export {ItemAction} from './ui/ItemAction';
export {PurchaseCelebration} from './ui/PurchaseCelebration';
