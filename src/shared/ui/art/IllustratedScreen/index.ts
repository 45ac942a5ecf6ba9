export {HEADER_HEIGHTS} from './headerLayout';
export {IllustratedList} from './IllustratedList';
export {IllustratedScreen} from './IllustratedScreen';
