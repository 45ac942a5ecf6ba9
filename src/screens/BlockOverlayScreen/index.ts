export {BlockOverlayScreen} from './BlockOverlayScreen';
