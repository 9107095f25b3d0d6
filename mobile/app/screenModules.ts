/** Metro bundles every screen's module, and evaluates each when it is first requested by its path. */
export const screenModules = require.context("../screens", true, /Screen\.tsx$/);
