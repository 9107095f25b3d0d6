const buildAppConfig = require("../mobile/app.config");

module.exports = (context) => ({
  ...buildAppConfig(context),
  name: "Chalkline Dev",
  slug: "chalkline-dev",
});
