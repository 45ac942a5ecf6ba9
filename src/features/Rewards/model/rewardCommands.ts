import type {EngineThunk} from '../../../engine';
import {
  addEquipment,
  findKeepItem,
  selectItemStatus,
} from '../../../entities/KeepItem';

/** Buys the item and equips it, in one write. */
export function buyItem(itemId: string): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state => {
      const item = findKeepItem(itemId);
      if (!item || selectItemStatus(state, item) !== 'affordable') {
        return state;
      }
      const {ownedItemIds, equipment} = state.inventory;
      return {
        ...state,
        wallet: {...state.wallet, gold: state.wallet.gold - item.cost},
        inventory: {
          ownedItemIds: [...ownedItemIds, item.id],
          equipment: addEquipment(equipment, item),
        },
      };
    });
}

export function equipItem(itemId: string): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state => {
      const item = findKeepItem(itemId);
      if (!item || selectItemStatus(state, item) !== 'owned') {
        return state;
      }
      return {
        ...state,
        inventory: {
          ...state.inventory,
          equipment: addEquipment(state.inventory.equipment, item),
        },
      };
    });
}
