import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';

import type { Appearance } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { BreadTile } from '@/ui/illustrations/BreadIllustration';
import { Column } from '@/ui/layout';
import { showDialog } from '@/ui/overlay/dialog';
import { runAction } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';

import { AppearancePicker } from './AppearancePicker';

interface AppearanceFieldProps {
  appearance: Appearance;
  onChange: (appearance: Appearance) => void;
}

export function AppearanceField({ appearance, onChange }: AppearanceFieldProps): ReactNode {
  const { t } = useLocalization();
  const summary = [
    t(`recipes.appearance.shapes.${appearance.shape}`),
    t(`recipes.appearance.crusts.${appearance.crust}`),
    t(`recipes.appearance.toppings.${appearance.topping}`),
  ].join(' · ');

  const openPicker = (): Promise<unknown> =>
    showDialog(
      t('recipes.editor.picture'),
      (close) => (
        <AppearancePicker
          initialAppearance={appearance}
          onChange={onChange}
          onDone={() => close(null)}
        />
      ),
      { isList: true },
    );

  return (
    <TouchableCard
      label={`${t('recipes.editor.changePicture')}, ${summary}`}
      onPress={() => runAction(openPicker)}
      style={{ flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: 16 }}
    >
      <BreadTile appearance={appearance} size={72} />
      <Column gap="none" fills>
        <Text isBold>{t('recipes.editor.changePicture')}</Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Column>
      <Icon icon={Palette} color="textMuted" />
    </TouchableCard>
  );
}
