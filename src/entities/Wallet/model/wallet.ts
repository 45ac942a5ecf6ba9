import {z} from 'zod/v3';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import type {CurrentTime} from '../../Time';

export const walletSchema = z.object({
  gold: z.number().int().min(0),
  /** Away time that has not yet added up to one gold. A late event can make it negative. */
  remainderMs: z.number(),
  /** The latest dates that earned gold, the most recently written last. */
  earnings: z.array(
    z.object({date: z.string(), gold: z.number().int().min(0)}),
  ),
});

export type Wallet = z.infer<typeof walletSchema>;

export const walletSlice = createRecordSlice<Wallet, 'wallet'>('wallet', {
  gold: 0,
  remainderMs: 0,
  earnings: [],
});

export function getEarnedGold(wallet: Wallet, date: string): number {
  return wallet.earnings.find(earning => earning.date === date)?.gold ?? 0;
}

export function selectGoldEarnedToday(state: {
  wallet: Wallet;
  time: CurrentTime;
}): number {
  return getEarnedGold(state.wallet, state.time.date);
}
