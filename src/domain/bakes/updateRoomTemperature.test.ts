import { buildBake, getSaturdayAt, getStep } from '@test/fixtures/bakes';

import { updateRoomTemperature } from './updateRoomTemperature';

describe('updateRoomTemperature', () => {
  const coolBake = buildBake({ roomTempC: 21 });

  it('leaves 2 h 40 min after two hours at 21 °C and a change to 27 °C', () => {
    const bake = updateRoomTemperature(coolBake, 27, getSaturdayAt('16:10'));
    expect(getStep(bake, 'shape').startAt).toBe(getSaturdayAt('18:50'));
  });

  it('applies a second change to what then remains', () => {
    const warmed = updateRoomTemperature(coolBake, 27, getSaturdayAt('16:10'));
    const cooled = updateRoomTemperature(warmed, 19, getSaturdayAt('17:50'));
    expect(getStep(cooled, 'shape').startAt).toBe(getSaturdayAt('19:50'));
  });

  it('updates the predicted bulk time', () => {
    expect(updateRoomTemperature(coolBake, 27, getSaturdayAt('16:10')).predictedBulkMin).toBe(280);
  });

  it('applies to the whole of a bulk that has not started', () => {
    const bake = updateRoomTemperature(buildBake(), 21, getSaturdayAt('13:30'));
    expect(getStep(bake, 'bulk').durationMin).toBe(389);
  });

  it('skips the folds that fall after the new end of bulk', () => {
    const foldedBake = buildBake({ recipe: { foldSets: 8 } });
    const bake = updateRoomTemperature(foldedBake, 27, getSaturdayAt('14:10'));
    expect(getStep(bake, 'fold', 6).state).toBe('pending');
    expect(getStep(bake, 'fold', 7).state).toBe('skipped');
  });

  it('reopens a dropped fold when bulk gets longer again', () => {
    const now = getSaturdayAt('14:10');
    const warmedBake = updateRoomTemperature(buildBake({ recipe: { foldSets: 8 } }), 27, now);
    expect(getStep(updateRoomTemperature(warmedBake, 24, now), 'fold', 7).state).toBe('pending');
  });

  it('ignores a bake whose bulk has ended', () => {
    const bake = buildBake();
    expect(updateRoomTemperature(bake, 27, getSaturdayAt('19:20'))).toBe(bake);
  });

  it('rejects a temperature outside the range', () => {
    expect(() => updateRoomTemperature(coolBake, 36, getSaturdayAt('16:10'))).toThrow(
      'roomTempC must be between 10 and 35, received 36',
    );
  });
});
