import { buildScheme } from '../../../testing/factories/scheme';
import { groupOptions, selectPresentedOptions } from '../options';

function buildOption(name, parent, data = {}) {
  const createdAt = new Date(
    Date.parse(parent.data.createdAt) + name.charCodeAt(0),
  ).toISOString();
  return buildScheme({ name, parentSchemeId: parent.id, createdAt, ...data });
}

function listGroupedNames(schemes) {
  const liveSchemes = schemes.filter(scheme => !scheme.deleted);
  const groups = groupOptions(liveSchemes, id =>
    schemes.find(scheme => scheme.id === id),
  );
  return groups.map(group => group.options.map(option => option.data.name));
}

describe('groupOptions', () => {
  const root = buildScheme({ name: 'A' });

  it('orders the descendants on one photo by creation', () => {
    const child = buildOption('B', root);

    expect(listGroupedNames([buildOption('C', child), root, child])).toEqual([
      ['A', 'B', 'C'],
    ]);
  });

  it('keeps options together after their parent is deleted', () => {
    expect(
      listGroupedNames([
        { ...root, deleted: true },
        buildOption('B', root),
        buildOption('C', root),
      ]),
    ).toEqual([['B', 'C']]);
  });

  it('separates a scheme reused on another photo', () => {
    expect(
      listGroupedNames([
        root,
        buildOption('B', root, { photoKey: 'other.jpg' }),
      ]),
    ).toEqual([['A'], ['B']]);
  });

  it('separates unrelated schemes on the same photo', () => {
    expect(
      listGroupedNames([
        root,
        buildOption('B', root, { parentSchemeId: null }),
      ]),
    ).toEqual([['A'], ['B']]);
  });

  it('terminates when parent links form a cycle', () => {
    expect(
      listGroupedNames([
        buildScheme({ name: 'A', parentSchemeId: 'self' }, { id: 'self' }),
      ]),
    ).toEqual([['A']]);
  });
});

describe('selectPresentedOptions', () => {
  it('omits an option that belongs to another customer', () => {
    const presented = buildScheme({ customerId: 'mara' });

    expect(
      selectPresentedOptions(
        [presented, buildScheme({ customerId: 'owen' })],
        presented,
      ),
    ).toEqual([presented]);
  });
});
