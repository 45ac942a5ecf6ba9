// These names also stand in android/. The contract tests compare them.

export const OWN_PACKAGE_NAME = 'app.blockerquests';
export const MAIN_ACTIVITY_CLASS_NAME = 'app.blockerquests.MainActivity';
export const OVERLAY_ACTIVITY_CLASS_NAME =
  'app.blockerquests.overlay.OverlayActivity';

export const MAIN_ROOT_NAME = 'BlockerQuests';
export const OVERLAY_ROOT_NAME = 'BlockerQuestsOverlay';
