/** The kinds of stored data, as users know them, each with the record groups that hold it. */
const GROUP_NAMES_BY_CATEGORY = {
  apps: ['watchedApps'],
  rules: ['rules'],
  locks: ['locks', 'sittings'],
  pendingChanges: ['pendingChanges'],
  settings: ['settings'],
  history: ['dailyUsage', 'questAttempts', 'closedSittings'],
  gold: ['wallet'],
  inventory: ['inventory'],
} satisfies Record<string, (keyof RootState)[]>;

type UserCategory = keyof typeof GROUP_NAMES_BY_CATEGORY;

/** `internal` stands for the groups that users never see, such as the checkpoint. */
export type DataCategory = UserCategory | 'internal';

const USER_CATEGORIES = Object.keys(GROUP_NAMES_BY_CATEGORY) as UserCategory[];

function getCategory(storageKey: string): DataCategory {
  // A date's usage is stored under "dailyUsage/<date>".
  const [groupName] = storageKey.split('/');
  const category = USER_CATEGORIES.find(candidate =>
    GROUP_NAMES_BY_CATEGORY[candidate].some(name => name === groupName),
  );
  return category ?? 'internal';
}

export function classifyUnreadableKeys(unreadableKeys: readonly string[]): {
  lost: DataCategory[];
  kept: DataCategory[];
} {
  const affected = new Set(unreadableKeys.map(getCategory));
  return {
    lost: [...USER_CATEGORIES, 'internal' as const].filter(category =>
      affected.has(category),
    ),
    kept: USER_CATEGORIES.filter(category => !affected.has(category)),
  };
}
