import {screen} from '@testing-library/react-native';

/** Returns the base names of the rendered SVG files that match `pattern`, in drawing order. */
export function getDrawnFileNames(pattern: RegExp): string[] {
  return screen
    .queryAllByTestId(pattern, {includeHiddenElements: true})
    .map(element => element.props.testID);
}
