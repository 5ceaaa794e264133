import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import type { Recipe } from '@/domain/recipes/recipe';
import { shareRecipeFile } from '@/features/backup/shareRecipeFile';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { showMenu } from '@/ui/overlay/prompts';

import { formatRecipeText } from './recipeText';

export function showShareMenu(services: Services, recipe: Recipe): void {
  const localization = getLocalization();
  const { t } = localization;
  showMenu(t('recipes.share.action'), [
    {
      title: t('recipes.share.asText'),
      subtitle: t('recipes.share.asTextHint'),
      icon: MessageSquareText,
      onSelect: () => services.sharing.shareText(formatRecipeText(localization, recipe)),
    },
    {
      title: t('recipes.share.asFile'),
      subtitle: t('recipes.share.asFileHint'),
      icon: FileText,
      onSelect: () => shareRecipeFile(services, recipe),
    },
  ]);
}
