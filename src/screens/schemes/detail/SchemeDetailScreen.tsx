import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  Header,
  Screen,
  ScreenScrollView,
  Text,
} from '../../../components/design-system';
import { ConflictNotice } from '../../../components/schemes/ConflictNotice';
import { SchemePicture } from '../../../components/schemes/SchemePicture';
import { useSchemeCaption } from '../../../components/schemes/useSchemeCaption';
import type { Scheme } from '../../../domain/records';
import { useFocusedValue } from '../../../hooks/useFocusedValue';
import { useLayout } from '../../../hooks/useLayout';
import { useRecord } from '../../../hooks/useRecord';
import { radii, spacing } from '../../../theme/theme';
import { MissingSchemeScreen } from '../MissingSchemeScreen';
import { ShareSchemeButton } from '../share/ShareSchemeButton';
import { ProductChangesNotice } from './ProductChangesNotice';
import { RelatedSchemes } from './RelatedSchemes';
import { SchemeEstimateCard } from './SchemeEstimateCard';
import { SchemeMenu } from './SchemeMenu';
import { SchemeOrders } from './SchemeOrders';

/** The fraction of the window's height that the picture takes at most. */
const MAX_PICTURE_HEIGHT_SHARE = 0.6;
/** The header, name and buttons, which stay visible with the picture. */
const CONTROLS_HEIGHT_PT = 230;

export function SchemeDetailScreen({
  route,
}: StaticScreenProps<{ schemeId: string }>): ReactElement {
  const scheme = useFocusedValue(useRecord('scheme', route.params.schemeId));
  if (!scheme || scheme.deleted || scheme.isReadOnly) {
    return <MissingSchemeScreen isReadOnly={scheme?.isReadOnly} />;
  }
  return <SchemeDetail key={scheme.id} scheme={scheme} />;
}

function SchemeDetail({ scheme }: { scheme: Scheme }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet, isLandscape, height, margin } = useLayout();
  const caption = useSchemeCaption(scheme);
  const { id: schemeId, data } = scheme;
  const aspectRatio = data.photoWidthPx / data.photoHeightPx;
  const maxPictureHeight = Math.min(
    height * MAX_PICTURE_HEIGHT_SHARE,
    height - CONTROLS_HEIGHT_PT,
  );

  const overview = (
    <View style={styles.overview}>
      {/* Yoga applies `aspectRatio` before `maxWidth`, so a parent limits the width. */}
      <View
        style={[
          styles.pictureFrame,
          { maxWidth: aspectRatio * maxPictureHeight },
        ]}
      >
        <SchemePicture
          testID="scheme-picture"
          scheme={scheme}
          size="full"
          isRendered
          style={[styles.picture, { aspectRatio }]}
        />
      </View>
      <View>
        <Text testID="scheme-name" role="heading" variant="title">
          {data.name}
        </Text>
        <Text testID="scheme-caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <ButtonRow>
        <Button
          testID="scheme-open"
          icon={PencilRuler}
          label={t('schemes.actions.open')}
          onPress={() => navigation.navigate('Editor', { schemeId })}
        />
        <Button
          testID="scheme-present"
          variant="secondary"
          icon={Presentation}
          label={t('schemes.actions.present')}
          onPress={() => navigation.navigate('Presentation', { schemeId })}
        />
      </ButtonRow>
    </View>
  );

  return (
    <Screen testID="scheme-detail">
      <Header
        onBack={navigation.goBack}
        actions={
          <>
            <ShareSchemeButton scheme={scheme} />
            <SchemeMenu scheme={scheme} />
          </>
        }
      />
      <View style={styles.columns}>
        {isLandscape && (
          <View
            style={[
              isTablet ? styles.wideColumn : styles.column,
              { marginRight: -margin },
            ]}
          >
            <ScreenScrollView>{overview}</ScreenScrollView>
          </View>
        )}
        <View style={styles.column}>
          <ScreenScrollView>
            {!isLandscape && overview}
            <ConflictNotice schemeId={schemeId} />
            <ProductChangesNotice scheme={scheme} />
            <SchemeEstimateCard scheme={scheme} />
            <SchemeOrders schemeId={schemeId} />
            <RelatedSchemes scheme={scheme} />
          </ScreenScrollView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  overview: { gap: spacing.lg, marginBottom: spacing.sm },
  column: { flex: 5 },
  wideColumn: { flex: 7 },
  pictureFrame: { width: '100%', alignSelf: 'center' },
  picture: { borderRadius: radii.card },
});
