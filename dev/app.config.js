const appConfig = require("../mobile/app.config");

module.exports = { ...appConfig, name: "Chalkline Dev", slug: "chalkline-dev" };
