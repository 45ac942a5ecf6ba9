export type {PhoneHarness} from './PhoneHarness';
export {createHarness, type PhoneSetup} from './createHarness';
export {pressBack} from './pressBack';
export {useLiveMainActivity} from './useLiveMainActivity';
export {getVisibleActivity} from './visibleActivity';
