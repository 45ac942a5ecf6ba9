import {memo, type ReactElement} from 'react';
import CoinDrawing from '../../assets/art/coin.svg';
import ScrollDrawing from '../../assets/art/commitment-scroll.svg';
import HelmDrawing from '../../assets/art/helm-mark.svg';
import OverlayPermissionDrawing from '../../assets/art/permission-overlay.svg';
import UsagePermissionDrawing from '../../assets/art/permission-usage.svg';
import {Figure, type FigureProps} from './Figure';
import {ITEM_DRAWINGS, type ItemArtId} from './itemDrawings';

export const ItemArt = memo(
  ({itemId, size}: FigureProps & {itemId: ItemArtId}): ReactElement => (
    <Figure drawing={ITEM_DRAWINGS[itemId]} size={size} />
  ),
);

export const Coin = memo(({size}: FigureProps): ReactElement => (
  <Figure drawing={CoinDrawing} size={size} />
));

export const HelmMark = memo(({size}: FigureProps): ReactElement => (
  <Figure drawing={HelmDrawing} size={size} />
));

export const ScrollArt = memo(({size}: FigureProps): ReactElement => (
  <Figure drawing={ScrollDrawing} size={size} />
));

export const UsagePermissionArt = memo(({size}: FigureProps): ReactElement => (
  <Figure drawing={UsagePermissionDrawing} size={size} />
));

export const OverlayPermissionArt = memo(
  ({size}: FigureProps): ReactElement => (
    <Figure drawing={OverlayPermissionDrawing} size={size} />
  ),
);
