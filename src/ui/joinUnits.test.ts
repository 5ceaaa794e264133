import { joinUnits } from './joinUnits';

describe('joinUnits', () => {
  it.each([
    ['Add 100 g starter', 'Add 100\u00a0g starter'],
    ['Fold 3:40 PM', 'Fold 3:40\u00a0PM'],
    ['5 小時', '5\u00a0小\u2060時'],
    ['週日 上午5:30', '週日 上\u2060午\u20605:30'],
  ])('prevents a break inside the quantity of %s', (text, expectedText) => {
    expect(joinUnits(text)).toBe(expectedText);
  });

  it('allows a break before a word that only starts like a unit', () => {
    expect(joinUnits('3 starters')).toBe('3 starters');
  });
});
