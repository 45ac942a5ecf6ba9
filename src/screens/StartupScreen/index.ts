export {StartupScreen} from './StartupScreen';
export {UnexpectedErrorScreen} from './UnexpectedErrorScreen';
