const { name, scheme, version, orientation, userInterfaceStyle, experiments } = require("../app.json").expo;

module.exports = {
  name,
  slug: "leeward-dev",
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments: { reactCompiler: experiments.reactCompiler },
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/images/icon.png" },
};
