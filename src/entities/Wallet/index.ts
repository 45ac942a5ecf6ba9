export * from './model/accrueGold';
export * from './model/wallet';
