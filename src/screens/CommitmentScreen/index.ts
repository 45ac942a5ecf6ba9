export {CommitmentScreen} from './CommitmentScreen';
