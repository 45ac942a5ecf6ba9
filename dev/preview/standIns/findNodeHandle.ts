/**
 * react-native-web's `findNodeHandle` always throws. The bottom sheet calls it for a text field,
 * and warns when it gets no handle. An element serves as its own handle.
 */
export function installFindNodeHandle(): void {
  const handleModule = require('react-native-web/dist/exports/findNodeHandle');
  const findOriginalHandle = handleModule.default;
  handleModule.default = (component: unknown) =>
    component instanceof Element ? component : findOriginalHandle(component);
}
