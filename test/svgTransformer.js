const path = require('node:path');

/** Renders an imported SVG file as an empty view whose testID is the file's base name. */
module.exports = {
  process(_sourceText, sourcePath) {
    const testID = JSON.stringify(path.basename(sourcePath, '.svg'));
    return {
      code: `
        const {createElement} = require('react');
        const {View} = require('react-native');
        module.exports = props => createElement(View, {testID: ${testID}, ...props});
      `,
    };
  },
};
