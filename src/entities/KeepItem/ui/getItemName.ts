import {i18n} from '../../../shared/config/i18n';
import type {KeepItem} from '../model/catalog';

export function getItemName(item: KeepItem): string {
  return i18n.t(`rewards.items.${item.id}`);
}
