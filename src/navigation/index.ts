export {TabNavigator} from './TabNavigator';
