import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type Animated from 'react-native-reanimated';
import {selectHallStageCount, type KeepSection} from '../../entities/KeepItem';
import {EquippedHallScene} from '../../entities/KeepItem/ui';
import {GoldBalanceChip} from '../../entities/Wallet/ui';
import {PermissionBanner} from '../../features/Permissions';
import {PurchaseCelebration, usePurchase} from '../../features/Rewards';
import {useAppSelector} from '../../shared/hooks';
import {SegmentedControl, useLayout} from '../../shared/ui';
import {HEADER_HEIGHTS, IllustratedScreen} from '../../shared/ui/art';
import {EarningSummary} from './components/EarningSummary';
import {ForgeSection} from './components/ForgeSection';
import {HallSection} from './components/HallSection';
import {MenagerieSection} from './components/MenagerieSection';

const SECTIONS: readonly KeepSection[] = ['forge', 'menagerie', 'hall'];
/** The scene shrinks with a narrow window, and its header follows. */
const HEADER_HEIGHT_PER_WIDTH = 0.92;

export function RewardsScreen(): ReactElement {
  const {t} = useTranslation();
  const {width} = useLayout();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const [section, setSection] = useState<KeepSection>('forge');
  const {purchase, startPurchase, finishPurchase} = usePurchase();
  const ownedStageCount = useAppSelector(selectHallStageCount);
  // A new stage is held back until the celebration closes, so that it fades in where it is seen.
  const visibleStageCount =
    purchase?.item.section === 'hall'
      ? purchase.item.stage - 1
      : ownedStageCount;

  function closeCelebration(): void {
    scrollRef.current?.scrollTo({y: 0, animated: false});
    finishPurchase();
  }

  return (
    <>
      <IllustratedScreen
        scrollRef={scrollRef}
        title={t('tabs.rewards')}
        headerHeight={Math.min(
          HEADER_HEIGHTS.rewards,
          width * HEADER_HEIGHT_PER_WIDTH,
        )}
        trailing={<GoldBalanceChip />}
        background={<EquippedHallScene stageCount={visibleStageCount} />}>
        <PermissionBanner />
        <EarningSummary />
        <SegmentedControl
          label={t('rewards.sectionsLabel')}
          options={SECTIONS.map(value => ({
            value,
            label: t(`rewards.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
        {section === 'forge' && <ForgeSection onBuy={startPurchase} />}
        {section === 'menagerie' && <MenagerieSection onBuy={startPurchase} />}
        {section === 'hall' && <HallSection onBuy={startPurchase} />}
      </IllustratedScreen>
      {purchase?.isSaved && (
        <PurchaseCelebration item={purchase.item} onClose={closeCelebration} />
      )}
    </>
  );
}
