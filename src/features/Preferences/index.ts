export * from './model';
export {DifficultySelector} from './ui/DifficultySelector';
