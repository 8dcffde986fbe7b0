/** Each route is its own bundle. The mode must agree with `asyncRoutes` in app.config.ts. */
export const routeContext = require.context('../../app', true, /\.tsx$/, 'lazy');
