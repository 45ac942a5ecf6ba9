export {HistoryModal} from './ui/HistoryModal';
