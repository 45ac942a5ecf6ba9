import type {LaunchableApp} from '../../src/shared/device';
import type {IconName} from './Icon';

export interface FictionalApp extends Omit<LaunchableApp, 'iconUri'> {
  iconName: IconName;
  color: string;
}

function defineApp(
  label: string,
  iconName: IconName,
  color: string,
  role: LaunchableApp['role'] = 'other',
): FictionalApp {
  const packageName = `com.example.${label.toLowerCase().replace(' ', '')}`;
  return {packageName, label, iconName, color, role};
}

export const FICTIONAL_APPS = {
  clips: defineApp('Clips', 'play', '#E8486B'),
  chatter: defineApp('Chatter', 'chat', '#1FA37A'),
  pixgram: defineApp('Pixgram', 'camera-iris', '#EE7F33'),
  tube: defineApp('Tube', 'television-play', '#2F86E0'),
  gemRush: defineApp('Gem Rush', 'diamond-stone', '#9350D9'),
  forum: defineApp('Forum', 'forum', '#13939E'),
  headlines: defineApp('Headlines', 'newspaper-variant', '#C9503A'),
  bazaar: defineApp('Bazaar', 'shopping', '#D59B12'),
  notes: defineApp('Notes', 'note-text', '#7A6A58'),
  phone: defineApp('Phone', 'phone', '#3C9E49', 'phone'),
  settings: defineApp('Settings', 'cog', '#667085', 'settings'),
};
