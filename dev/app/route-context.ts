/** One bundle on every platform, so that opening a screen never waits for the compiler. */
export const routeContext = require.context('../../app', true, /\.tsx$/, 'sync');
