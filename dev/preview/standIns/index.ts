import {TextInput} from 'react-native';
import {installAccessibility} from './accessibility';
import {installAnimated} from './animated';
import {installAppState} from './appState';
import {installBackHandler} from './backHandler';
import {installFindNodeHandle} from './findNodeHandle';
import {installStatusBar} from './statusBar';
import {installTypography} from './typography';

// Supplies what Android has and react-native-web lacks. Import it before the app.
installAccessibility();
installAnimated();
installAppState();
installBackHandler();
installFindNodeHandle();
installStatusBar();
installTypography();
// The bottom sheet's text field calls it on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});
