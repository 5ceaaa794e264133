import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import type { Appearance, Recipe } from '@/domain/recipes/recipe';
import { canCreate } from '@/domain/tier';
import { runFileAction } from '@/features/backup/export/exportActions';
import { startImport } from '@/features/backup/startImport';
import { requestPro } from '@/features/paywall/requestPro';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { useIsPro } from '@/state/entitlementStore';
import { spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { Button, type ButtonProps } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { BreadIllustration, BreadTile } from '@/ui/illustrations/BreadIllustration';
import { Column } from '@/ui/layout';
import { runAction } from '@/ui/overlay/toast';

const TIN_LOAF: Appearance = { shape: 'tin', crust: 'dark', topping: 'oats' };
const BAGUETTE: Appearance = { shape: 'baguette', crust: 'amber', topping: 'none' };
const RING: Appearance = { shape: 'ring', crust: 'golden', topping: 'sesame' };

function useImportAction(): ButtonProps {
  const { t } = useLocalization();
  const services = useServices();
  return {
    label: t('recipes.list.import'),
    icon: FileDown,
    onPress: () => runFileAction(() => startImport(services)),
  };
}

export function NoUserRecipes({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useLocalization();
  const importAction = useImportAction();
  return (
    <EmptyState
      illustration={
        <>
          <BreadIllustration appearance={TIN_LOAF} size={116} />
          <BreadIllustration appearance={BAGUETTE} size={116} />
        </>
      }
      title={t('recipes.list.emptyTitle')}
      message={t('recipes.list.emptyMessage')}
      primaryAction={{
        label: t('recipes.list.write'),
        icon: Plus,
        onPress: onAdd,
      }}
      secondaryAction={importAction}
    />
  );
}

interface NoMatchingRecipesProps {
  /** The collection that is not showing, and how many of its recipes match. */
  otherSource: Recipe['source'];
  otherMatchCount: number;
  onShowOtherSource: () => void;
  onClearFilter: () => void;
}

export function NoMatchingRecipes({
  otherSource,
  otherMatchCount,
  onShowOtherSource,
  onClearFilter,
}: NoMatchingRecipesProps): ReactNode {
  const { t } = useLocalization();
  const clearAction = { label: t('recipes.list.clearFilters'), onPress: onClearFilter };
  const otherSourceAction = {
    label: t(
      otherSource === 'user' ? 'recipes.list.showUserMatches' : 'recipes.list.showCuratedMatches',
      { count: otherMatchCount },
    ),
    onPress: onShowOtherSource,
  };
  return (
    <EmptyState
      tone="surface"
      illustration={<BreadTile appearance={RING} size={104} />}
      title={t('recipes.list.noMatchTitle')}
      message={t('recipes.list.noMatchMessage')}
      primaryAction={otherMatchCount > 0 ? otherSourceAction : undefined}
      secondaryAction={clearAction}
    />
  );
}

export function UserRecipesFooter({ recipeCount }: { recipeCount: number }): ReactNode {
  const { t } = useLocalization();
  const isPro = useIsPro();
  const importAction = useImportAction();
  return (
    <Column style={{ paddingTop: spacing.md }}>
      {!canCreate('recipes', recipeCount, isPro) && (
        <Banner
          tint="premium"
          icon={Sparkles}
          title={t('recipes.list.limitTitle')}
          message={t('recipes.list.limitMessage')}
          action={{
            label: t('recipes.list.limitAction'),
            onPress: () => runAction(() => requestPro('recipes')),
          }}
        />
      )}
      <Button {...importAction} />
    </Column>
  );
}
