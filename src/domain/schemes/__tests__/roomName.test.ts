import { buildScheme } from '../../../testing/factories/scheme';
import { getRoomName } from '../roomName';

it.each([
  ['Sitting room 2', 'Sitting room', 'Sitting room'],
  ['Sitting room 2 (copy)', 'Sitting room', 'Sitting room'],
  ['Bedroom 2 2', 'Bedroom 2', 'Bedroom 2'],
  ['Bedroom 2', 'New room', 'Bedroom 2'],
  ['Velvet lounge', 'Linen lounge', 'Velvet lounge'],
])('names the option %j of %j as %j', (name, parentName, expectedName) => {
  const parent = buildScheme({ name: parentName });
  const option = buildScheme({ name, parentSchemeId: parent.id });

  expect(getRoomName(option.data, [parent, option])).toBe(expectedName);
});
