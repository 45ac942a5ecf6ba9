import type {LaunchableApp} from '../../src/shared/device';

export const LAUNCHER_PACKAGE_NAME = 'com.example.launcher';
export const PHONE_PACKAGE_NAME = 'com.example.phone';
export const SETTINGS_PACKAGE_NAME = 'com.example.settings';

export interface InstalledApp {
  packageName: string;
  label: string;
  iconUri?: string | null;
  role?: LaunchableApp['role'];
}

export const DEFAULT_APPS: readonly InstalledApp[] = [
  {packageName: 'com.example.video', label: 'Video'},
  {packageName: 'com.example.chat', label: 'Chat'},
  {packageName: 'com.example.game', label: 'Game'},
  {packageName: 'com.example.notes', label: 'Notes'},
  {packageName: PHONE_PACKAGE_NAME, label: 'Phone', role: 'phone'},
  {packageName: SETTINGS_PACKAGE_NAME, label: 'Settings', role: 'settings'},
];

export class AppCatalog {
  /** True from a listing, which draws the icons, until the cache is cleared or evicted. */
  hasCachedIcons = false;
  /** Uninstalled apps stay here, so that a reinstall needs only the package name. */
  private readonly knownApps = new Map<string, LaunchableApp>();
  private readonly installedPackageNames = new Set<string>();

  constructor(apps: readonly InstalledApp[]) {
    apps.forEach(app => this.installApp(app));
  }

  installApp(app: InstalledApp | string): void {
    const definition =
      typeof app === 'string'
        ? (this.knownApps.get(app) ?? {packageName: app, label: app})
        : app;
    this.knownApps.set(definition.packageName, {
      iconUri: null,
      role: 'other',
      ...definition,
    });
    this.installedPackageNames.add(definition.packageName);
  }

  uninstallApp(packageName: string): void {
    this.installedPackageNames.delete(packageName);
  }

  assertInstalled(packageName: string): void {
    if (!this.installedPackageNames.has(packageName)) {
      throw new Error(`Package ${packageName} is not installed`);
    }
  }

  listApps(): LaunchableApp[] {
    return Array.from(this.knownApps.values())
      .filter(app => this.installedPackageNames.has(app.packageName))
      .map(app => ({...app}));
  }

  findPhonePackageName(): string | null {
    for (const {packageName, role} of this.knownApps.values()) {
      if (role === 'phone' && this.installedPackageNames.has(packageName)) {
        return packageName;
      }
    }
    return null;
  }
}
