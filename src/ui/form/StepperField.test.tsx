import { advanceTimers, fillField, press } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { createRangeSchema } from '@/domain/schemas';
import { ServicesProvider } from '@/services/ServicesProvider';
import { loadSettings } from '@/state/settingsStore';

import { Button } from '../Button';
import { StepperField } from './StepperField';
import { useSchemaForm } from './useSchemaForm';

const range = { min: 50, max: 5000 };
const schema = z.object({ flourG: createRangeSchema(range) });

function FlourForm({ onSave }) {
  const { control, handleSubmit } = useSchemaForm(schema, { flourG: 500 });
  return (
    <>
      <StepperField
        control={control}
        name="flourG"
        label="Flour"
        quantity="weight"
        range={range}
        step={50}
      />
      <Button label="Save" onPress={handleSubmit(({ flourG }) => onSave(flourG))} />
    </>
  );
}

function renderForm(units = 'metric') {
  jest.useFakeTimers();
  const services = createTestServices();
  const onSave = jest.fn();
  loadSettings(services.system.getPreferences(), { units });
  render(
    <ServicesProvider services={services}>
      <FlourForm onSave={onSave} />
    </ServicesProvider>,
  );
  return onSave;
}

it('steps to the next multiple of the step', async () => {
  renderForm();
  await fillField('Flour', '520');

  await press('Increase Flour');

  expect(screen.getByLabelText('Flour')).toHaveDisplayValue('550');
});

it('steps by whole ounces in imperial units', async () => {
  renderForm('imperial');

  await press('Increase Flour');

  expect(screen.getByLabelText('Flour')).toHaveDisplayValue('18');
});

it('repeats down to the minimum while held', async () => {
  renderForm();

  act(() => fireEvent(screen.getByLabelText('Decrease Flour'), 'longPress'));
  for (let tickCount = 0; tickCount < 12; tickCount += 1) await advanceTimers(110);

  expect(screen.getByLabelText('Flour')).toHaveDisplayValue('50');
});

it.each(['', 'lots', '9999'])('keeps the text %j and names the range', async (text) => {
  renderForm();

  await fillField('Flour', text);

  expect(screen.getByLabelText('Flour')).toHaveDisplayValue(text);
  expect(screen.getByText('Enter 50 g to 5,000 g')).toBeOnTheScreen();
});

it('names the range in ounces', async () => {
  renderForm('imperial');

  await fillField('Flour', '1');

  expect(screen.getByText('Enter 1.76 oz to 176.4 oz')).toBeOnTheScreen();
});

it('accepts a limit as the error message displays it', async () => {
  const onSave = renderForm('imperial');
  await fillField('Flour', '1.76');

  await press('Save');

  expect(onSave).toHaveBeenCalledWith(50);
});

it('saves an unedited value unchanged in other units', async () => {
  const onSave = renderForm('imperial');

  await press('Save');

  expect(onSave).toHaveBeenCalledWith(500);
});

it('converts a typed value when the units change', async () => {
  renderForm();
  await fillField('Flour', '600');

  act(() => loadSettings(createTestServices().system.getPreferences(), { units: 'imperial' }));

  expect(screen.getByLabelText('Flour')).toHaveDisplayValue('21.2');
});
