export {AppsScreen} from './AppsScreen';
