import {z} from 'zod/v3';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import type {Wallet} from '../../Wallet';
import {
  KEEP_ITEMS,
  PET_IDS,
  SHIELD_IDS,
  WEAPON_IDS,
  type KeepItem,
} from './catalog';

export const inventorySchema = z.object({
  ownedItemIds: z.array(z.string()),
  equipment: z.object({
    weaponId: z.enum(WEAPON_IDS).nullable(),
    shieldId: z.enum(SHIELD_IDS).nullable(),
    petId: z.enum(PET_IDS).nullable(),
  }),
});

export type Inventory = z.infer<typeof inventorySchema>;
export type Equipment = Inventory['equipment'];

export const inventorySlice = createRecordSlice<Inventory, 'inventory'>(
  'inventory',
  {
    ownedItemIds: [],
    equipment: {weaponId: null, shieldId: null, petId: null},
  },
);

export type ItemStatus =
  'equipped' | 'owned' | 'affordable' | 'unaffordable' | 'laterStage';

export function selectHallStageCount({
  inventory,
}: {
  inventory: Inventory;
}): number {
  return KEEP_ITEMS.filter(
    item => item.section === 'hall' && inventory.ownedItemIds.includes(item.id),
  ).length;
}

export function selectItemStatus(
  state: {inventory: Inventory; wallet: Wallet},
  item: KeepItem,
): ItemStatus {
  const {ownedItemIds, equipment} = state.inventory;
  if (ownedItemIds.includes(item.id)) {
    return item.section !== 'hall' && equipment[item.slot] === item.id
      ? 'equipped'
      : 'owned';
  }
  if (item.section === 'hall' && item.stage > selectHallStageCount(state) + 1) {
    return 'laterStage';
  }
  return state.wallet.gold >= item.cost ? 'affordable' : 'unaffordable';
}

/** Puts `item` in its slot. A hall stage has none. */
export function addEquipment(equipment: Equipment, item: KeepItem): Equipment {
  return item.section === 'hall'
    ? equipment
    : {...equipment, [item.slot]: item.id};
}
