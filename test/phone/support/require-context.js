const path = require("node:path");

const LOADER = JSON.stringify(path.join(__dirname, "folders.ts"));

/** A Babel plugin that expands `require.context(folder)`, which Metro has and Jest lacks. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!call.get("callee").matchesPattern("require.context") || filename.includes("node_modules")) return;
      const folder = JSON.stringify(path.resolve(path.dirname(filename), call.node.arguments[0].value));
      call.replaceWith(template.expression.ast(`require(${LOADER}).requireFolder(${folder})`));
    },
  },
});
