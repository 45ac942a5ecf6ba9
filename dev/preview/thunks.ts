import * as appSelection from '../../src/features/AppSelection/model';
import * as commitment from '../../src/features/Commitment/model';
import * as lockNow from '../../src/features/LockNow/model';
import * as preferences from '../../src/features/Preferences/model';
import * as quest from '../../src/features/Quest/model';
import * as rewards from '../../src/features/Rewards/model';
import * as ruleEditing from '../../src/features/RuleEditing/model';

/** Everything that the features' models export, for code that runs in the page and cannot import. */
export const thunks = {
  ...appSelection,
  ...commitment,
  ...lockNow,
  ...preferences,
  ...quest,
  ...rewards,
  ...ruleEditing,
};
