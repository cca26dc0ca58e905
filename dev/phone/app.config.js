const path = require("node:path");

const { getConfig } = require("expo/config");

module.exports = ({ projectRoot }) => {
  const { name, slug, version, scheme, platforms, extra } = getConfig(
    path.join(projectRoot, "../.."),
    { skipPlugins: true },
  ).exp;
  return { name, slug, version, scheme, platforms, extra };
};
