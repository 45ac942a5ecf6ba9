export * from './AttemptsLeft';
export * from './memorySymbols';
export * from './SymbolSequence';
