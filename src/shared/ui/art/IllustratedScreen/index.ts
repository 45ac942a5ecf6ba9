export {HEADER_HEIGHTS} from './headerLayout';
export {IllustratedList} from './IllustratedList';
export {IllustratedPage} from './IllustratedPage';
export {IllustratedScreen} from './IllustratedScreen';
