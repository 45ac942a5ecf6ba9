import type {KeepItem} from '../../entities/KeepItem';

export interface SectionProps {
  onBuy: (item: KeepItem) => void;
}
