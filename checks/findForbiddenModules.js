/** Matched against paths relative to the project root, which start with a slash. */
const FORBIDDEN_PATH_PATTERNS = {
  'development tooling': /^\/(dev|e2e|bench|checks|src\/testing)\/|^\/src\/.*\.test\./,
  'browser code': /\/node_modules\/(react-dom|react-native-web)\/|^\/src\/.*\.web\./,
  'network client':
    /\/node_modules\/(axios|ky|superagent|socket\.io-client|@apollo|@supabase|expo-network|expo-notifications|expo-web-browser|react-native-webview|@react-native-community\/netinfo)\//,
  'over-the-air updates': /\/node_modules\/(expo-updates|react-native-code-push)\//,
  'analytics or crash reporting':
    /\/node_modules\/(expo-insights|expo-observe|(@[^/]+\/)?[^/]*(analytics|amplitude|appcenter|bugsnag|crashlytics|datadog|firebase|mixpanel|posthog|rollbar|sentry)[^/]*)\//,
};

/** Returns "path (category)" for each of `modulePaths` that a release must not contain. */
function findForbiddenModules(modulePaths) {
  return modulePaths.flatMap((modulePath) =>
    Object.entries(FORBIDDEN_PATH_PATTERNS)
      .filter(([, pattern]) => pattern.test(modulePath))
      .map(([category]) => `${modulePath} (${category})`),
  );
}

module.exports = { findForbiddenModules };
