export type ModalRoute =
  | {name: 'appPicker'}
  | {name: 'quickStart'; appIds: string[]}
  | {name: 'ruleEditor'; appId: string}
  | {name: 'lockNow'}
  | {name: 'history'};

/** "Set limits myself" opens the editor for a single app. With several, the user picks from the list. */
export function getManualSetupRoute(
  appIds: readonly string[],
): ModalRoute | null {
  const [appId] = appIds;
  return appId !== undefined && appIds.length === 1
    ? {name: 'ruleEditor', appId}
    : null;
}
