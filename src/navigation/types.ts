export type TabParamList = {
  Apps: undefined;
  Commitment: undefined;
  Rewards: undefined;
  Settings: undefined;
};
