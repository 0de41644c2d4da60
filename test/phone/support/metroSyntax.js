// A Babel plugin that gives Jest the two things that Metro adds: `import()` and `require.context`.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      const callee = path.get('callee');
      const [target] = path.node.arguments;
      if (callee.isImport()) {
        path.replaceWith(template.expression.ast`Promise.resolve().then(() => {
          const loaded = require(${target});
          return loaded.__esModule ? loaded : Object.assign({ default: loaded }, loaded);
        })`);
      } else if (callee.matchesPattern('require.context')) {
        path.replaceWith(
          template.expression.ast`require('expo-router/testing-library').getMockContext('./app')`,
        );
      }
    },
  },
});
