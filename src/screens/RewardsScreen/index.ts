export {RewardsScreen} from './RewardsScreen';
