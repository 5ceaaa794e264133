import { useState, type ReactNode } from 'react';

import { appearanceSchema, type Appearance } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { BreadTile } from '@/ui/illustrations/BreadIllustration';
import { Row } from '@/ui/layout';
import { ScreenContent } from '@/ui/screen/ScreenContent';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

const PREVIEW_SIZE = 132;
const OPTION_SIZE = 58;
const PROPERTIES = appearanceSchema.keyof().options;

interface AppearancePickerProps {
  initialAppearance: Appearance;
  /** Called on every choice, so that dismissing the picker loses nothing. */
  onChange: (appearance: Appearance) => void;
  onDone: () => void;
}

export function AppearancePicker({
  initialAppearance,
  onChange,
  onDone,
}: AppearancePickerProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const [appearance, setAppearance] = useState(initialAppearance);
  const [property, setProperty] = useState<keyof Appearance>('shape');

  const optionsByProperty = {
    shape: appearanceSchema.shape.shape.options.map((shape) => ({
      label: t(`recipes.appearance.shapes.${shape}`),
      result: { ...appearance, shape },
    })),
    crust: appearanceSchema.shape.crust.options.map((crust) => ({
      label: t(`recipes.appearance.crusts.${crust}`),
      result: { ...appearance, crust },
    })),
    topping: appearanceSchema.shape.topping.options.map((topping) => ({
      label: t(`recipes.appearance.toppings.${topping}`),
      result: { ...appearance, topping },
    })),
  };

  function selectAppearance(newAppearance: Appearance): void {
    setAppearance(newAppearance);
    onChange(newAppearance);
  }

  return (
    <ScreenContent
      footer={<Button fills variant="primary" label={t('common.done')} onPress={onDone} />}
    >
      <ScrollBody>
        <BreadTile appearance={appearance} size={PREVIEW_SIZE} style={styles.preview} />
        <SegmentedControl
          label={t('recipes.editor.picture')}
          options={PROPERTIES.map((value) => ({ value, label: t(`recipes.appearance.${value}`) }))}
          value={property}
          onChange={setProperty}
        />
        <Row
          role="radiogroup"
          aria-label={t(`recipes.appearance.${property}`)}
          gap="none"
          align="stretch"
          wraps
        >
          {optionsByProperty[property].map(({ label, result }) => {
            const isSelected = result[property] === appearance[property];
            return (
              <Touchable
                key={result[property]}
                role="radio"
                label={label}
                aria-checked={isSelected}
                haptic="selection"
                onPress={() => selectAppearance(result)}
                style={[styles.option, isSelected && styles.selected]}
              >
                <BreadTile appearance={result} size={OPTION_SIZE} />
                <Text
                  variant="caption"
                  align="center"
                  color={isSelected ? 'onHighlight' : 'text'}
                  maxFontSizeMultiplier={1.2}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </ScrollBody>
    </ScreenContent>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { height: PREVIEW_SIZE },
  option: {
    width: '25%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.inset,
    borderWidth: borderWidth.outline,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.outline, backgroundColor: colors.highlight },
}));
