export {createAndroidDeviceServices} from './createAndroidDeviceServices';
