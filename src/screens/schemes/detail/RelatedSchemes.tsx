import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup, ListRow, Section } from '../../../components/design-system';
import { SchemePicture } from '../../../components/schemes/SchemePicture';
import type { Scheme } from '../../../domain/records';
import { getOptionLabel } from '../../../domain/schemes/options';
import { useRecord } from '../../../hooks/useRecord';
import { useRecords } from '../../../hooks/useRecords';
import { useRoomOptions } from '../../../hooks/useRoomOptions';
import { radii } from '../../../theme/theme';
import { useCompareSchemes } from '../compare/useCompareSchemes';

function getRelation(
  scheme: Scheme,
  related: Scheme,
): 'parent' | 'deletedParent' | 'derived' | 'option' {
  if (related.id === scheme.data.parentSchemeId) {
    return related.deleted ? 'deletedParent' : 'parent';
  }
  return related.data.parentSchemeId === scheme.id ? 'derived' : 'option';
}

/** The scheme's parent, the other options of its room, and the schemes derived from it. */
export function RelatedSchemes({
  scheme,
}: {
  scheme: Scheme;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { compareSchemes, sheet } = useCompareSchemes();
  const parent = useRecord('scheme', scheme.data.parentSchemeId);
  const options = useRoomOptions(scheme.data);
  const derivedSchemes = useRecords('scheme').filter(
    ({ data }) => data.parentSchemeId === scheme.id,
  );
  const relatedSchemes = [
    ...new Set([...(parent ? [parent] : []), ...options, ...derivedSchemes]),
  ].filter(({ id }) => id !== scheme.id);

  if (relatedSchemes.length === 0) {
    return null;
  }
  const compareAction = {
    testID: 'scheme-compare',
    label: t('schemes.compare.action'),
    onPress: () => compareSchemes(options),
  };
  return (
    <Section
      title={t('schemes.detail.related')}
      action={options.length > 1 ? compareAction : undefined}
    >
      <ListGroup>
        {relatedSchemes.map(related => {
          const relation = getRelation(scheme, related);
          const optionIndex = options.indexOf(related);
          return (
            <ListRow
              key={related.id}
              testID={`related-${relation}`}
              leading={
                <SchemePicture
                  scheme={related}
                  optionLabel={
                    optionIndex < 0 ? undefined : getOptionLabel(optionIndex)
                  }
                  style={styles.picture}
                />
              }
              title={related.data.name}
              subtitle={t(`schemes.relation.${relation}`)}
              onPress={
                related.deleted
                  ? undefined
                  : () =>
                      navigation.dispatch(
                        StackActions.push('SchemeDetail', {
                          schemeId: related.id,
                        }),
                      )
              }
            />
          );
        })}
      </ListGroup>
      {sheet}
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { width: 80, borderRadius: radii.small },
});
