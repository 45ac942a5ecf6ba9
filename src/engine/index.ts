export type * from './commands';
export * from './Engine';
export type {EngineEvents} from './engineEvents';
export {engineReducer, type EngineState} from './engineState';
export {readUsageTotals} from './usage/readUsageTotals';
