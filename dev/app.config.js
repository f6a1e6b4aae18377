const path = require("node:path");
const createProductionConfig = require("../app.config");

module.exports = (context) => {
  const config = createProductionConfig(context);
  return {
    ...config,
    platforms: [...config.platforms, "web"],
    web: { favicon: path.join(__dirname, config.icon) },
  };
};
