import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { TextBox } from '@/ui/form/TextBox';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';

interface RecipeSearchBoxProps {
  query: string;
  onChange: (query: string) => void;
}

export function RecipeSearchBox({ query, onChange }: RecipeSearchBoxProps): ReactNode {
  const { t } = useLocalization();
  return (
    <TextBox
      label={t('recipes.list.search')}
      placeholder={t('recipes.list.search')}
      variant="body"
      maxFontSizeMultiplier={1.3}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('recipes.list.clearSearch')}
            onPress={() => onChange('')}
            style={{ marginRight: -spacing.md }}
          />
        )
      }
    />
  );
}
