import lockFile from '../package-lock.json';

const REPORTING_OR_ADS =
  /analytics|firebase|sentry|bugsnag|crashlytics|datadog|amplitude|mixpanel|posthog|@segment|appsflyer|admob|mobile-ads|ml-?kit|code-?push|expo-(updates|insights|observe|app-metrics|camera)$/;

test('no dependency, at any depth, is an analytics, crash, advertising or update service', () => {
  const installed = Object.keys(lockFile.packages);

  expect(installed.filter((path) => REPORTING_OR_ADS.test(path))).toEqual([]);
});
