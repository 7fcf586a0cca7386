const { name, scheme, version, orientation, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug: "leeward-dev",
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/images/icon.png" },
};
