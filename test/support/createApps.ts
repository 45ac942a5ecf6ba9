/** Returns `count` apps for a simulated device, labelled "App 0001" and so on. */
export function createApps(count: number) {
  return Array.from({length: count}, (_, index) => ({
    packageName: `com.example.app${index + 1}`,
    label: `App ${String(index + 1).padStart(4, '0')}`,
  }));
}

/** Returns the setup of a phone on which `count` apps are installed and watched. */
export function createWatchedAppsSetup(count: number) {
  const apps = createApps(count);
  const watchedApps = Object.fromEntries(
    apps.map(app => [app.packageName, {dailyCapMin: 30}]),
  );
  return {apps, watchedApps};
}
