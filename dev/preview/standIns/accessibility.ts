import {AccessibilityInfo, View, type AccessibilityProps} from 'react-native';
import {displaySettings} from '../displaySettings';
import {mapComponentProps} from './mapComponentProps';

/** ARIA spells Android's "selected" differently for each role. */
function getSelectionAttribute(role: string | undefined): string {
  switch (role) {
    case 'button':
      return 'aria-pressed';
    case 'checkbox':
    case 'radio':
    case 'switch':
      return 'aria-checked';
    default:
      return 'aria-selected';
  }
}

/** Translates the React Native accessibility props that react-native-web drops. */
function addAriaProps<Props extends AccessibilityProps>(props: Props): Props {
  const {accessibilityState: state, accessibilityValue: value} = props;
  const role = props.role ?? props.accessibilityRole;
  const hasLabel = Boolean(props['aria-label'] ?? props.accessibilityLabel);
  const isHidden = props.importantForAccessibility === 'no-hide-descendants';
  const definedEntries = [
    [getSelectionAttribute(role), props['aria-selected'] ?? state?.selected],
    ['aria-busy', state?.busy],
    ['aria-checked', state?.checked],
    ['aria-disabled', state?.disabled],
    ['aria-expanded', state?.expanded],
    ['aria-hidden', isHidden || undefined],
    ['aria-valuemax', value?.max],
    ['aria-valuemin', value?.min],
    ['aria-valuenow', value?.now],
    ['aria-valuetext', value?.text],
    // TalkBack reads a labelled view as one item. ARIA ignores a label that has no role.
    ['role', hasLabel && (!role || role === 'text') ? 'group' : undefined],
  ].filter(([, propValue]) => propValue !== undefined);
  return {
    ...props,
    'aria-selected': undefined,
    ...Object.fromEntries(definedEntries),
  };
}

export function installAccessibility(): void {
  mapComponentProps(View, addAriaProps);
  // react-native-web always answers true.
  AccessibilityInfo.isScreenReaderEnabled = async () =>
    displaySettings.getValue().isScreenReaderEnabled;
}
