export {useBackHandler} from './useBackHandler';
export {useControlledText, type ControlledText} from './useControlledText';
export {useLayout} from './useLayout';
