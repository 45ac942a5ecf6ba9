export {BlockerSettingsScreen} from './BlockerSettingsScreen';
