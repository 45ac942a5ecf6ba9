import {useRef, useState} from 'react';
import type {KeepItem} from '../../../entities/KeepItem';
import {useAppDispatch, useDevice} from '../../../shared/hooks';
import {TAP_GUARD_MS} from '../../../shared/ui';
import {buyItem} from '../model';

export interface Purchase {
  item: KeepItem;
  isSaved: boolean;
}

interface PurchaseFlow {
  /** Set from the tap until the write fails or the celebration closes. */
  purchase: Purchase | null;
  startPurchase(item: KeepItem): Promise<void>;
  finishPurchase(): void;
}

/** Runs one purchase at a time. */
export function usePurchase(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const {haptics} = useDevice();
  const [purchase, setPurchase] = useState<Purchase | null>(null);
  // A ref, because a second tap can arrive before the next render.
  const isInProgress = useRef(false);

  function finishPurchase(): void {
    setPurchase(null);
    // A double tap on the celebration's button must not buy the item that lies under it.
    setTimeout(() => {
      isInProgress.current = false;
    }, TAP_GUARD_MS);
  }

  async function startPurchase(item: KeepItem): Promise<void> {
    if (isInProgress.current) {
      return;
    }
    isInProgress.current = true;
    setPurchase({item, isSaved: false});
    if ((await dispatch(buyItem(item.id))) === 'applied') {
      haptics.triggerFeedback('success');
      setPurchase({item, isSaved: true});
    } else {
      isInProgress.current = false;
      setPurchase(null);
    }
  }

  return {purchase, startPurchase, finishPurchase};
}
