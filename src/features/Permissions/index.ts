export {usePermissionSettings} from './hooks/usePermissionSettings';
export {DisabledSwitchHelp} from './ui/DisabledSwitchHelp';
export {NoticePermissionRow} from './ui/NoticePermissionRow';
export {PermissionBanner} from './ui/PermissionBanner';
export {PermissionStatusChip} from './ui/PermissionStatusChip';
export {SettingsFailureDialog} from './ui/SettingsFailureDialog';
