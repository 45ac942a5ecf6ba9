import type {LaunchableApp} from '../../src/shared/device';
import {FICTIONAL_APPS, type FictionalApp} from './fictionalApps';
import {getGlyph} from './Icon';

const ICON_SIZE_PX = 144;
const ICON_FONT = `${ICON_SIZE_PX * 0.58}px MaterialDesignIcons`;

/** Returns a PNG data URI. The icon font must be loaded. */
function drawAppIcon({iconName, color}: FictionalApp): string {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = ICON_SIZE_PX;
  const context = canvas.getContext('2d')!;
  const radius = ICON_SIZE_PX / 2;
  context.fillStyle = color;
  context.arc(radius, radius, radius, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = 'white';
  context.font = ICON_FONT;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(getGlyph(iconName), radius, radius);
  return canvas.toDataURL();
}

export function createLaunchableApps(): LaunchableApp[] {
  return Object.values(FICTIONAL_APPS).map(app => ({
    packageName: app.packageName,
    label: app.label,
    role: app.role,
    iconUri: drawAppIcon(app),
  }));
}
