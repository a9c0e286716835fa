import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_RULES } from '../../../domain/products/categories';
import {
  DEFAULT_SWATCH_CORNERS,
  PHOTO_WIDTH_RULE,
} from '../../../domain/products/texture';
import type { MediaKey, ProductCategory } from '../../../domain/records';
import { validateDecimal } from '../../../domain/validation';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useValidationMessage } from '../../../hooks/useValidationMessage';
import {
  storeTile,
  type StoredTexture,
} from '../../../services/products/productTextures';
import { colors, radii, sizes, spacing } from '../../../theme/theme';
import {
  Banner,
  Button,
  DecimalField,
  FieldFrame,
  FieldRow,
  SegmentedControl,
  SheetBody,
  SheetContainer,
  useSaveFeedback,
} from '../../design-system';
import { SwatchCropper } from './SwatchCropper';
import { TiledPreview } from './TiledPreview';
import { useTextureLayout } from './useTextureLayout';
import { useTilePreview } from './useTilePreview';

const MODES = ['seamless', 'asShot'] as const;

interface TextureEditorProps {
  photoKey: MediaKey;
  category: ProductCategory;
  onSave: (tile: StoredTexture, photoKey: MediaKey) => void;
}

interface TextureSheetProps extends Omit<TextureEditorProps, 'photoKey'> {
  /** Null closes the sheet. */
  photoKey: MediaKey | null;
  onClose: () => void;
}

/** Turns a photo of a sample into a tile of a known real size. */
export function TextureSheet({
  photoKey,
  onClose,
  ...editorProps
}: TextureSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetContainer
      testID="texture-sheet"
      title={t('products.texture.title')}
      subtitle={t('products.texture.subtitle')}
      isVisible={photoKey !== null}
      onClose={onClose}
    >
      {photoKey !== null && (
        <TextureEditor key={photoKey} {...editorProps} photoKey={photoKey} />
      )}
    </SheetContainer>
  );
}

function TextureEditor({
  photoKey,
  category,
  onSave,
}: TextureEditorProps): ReactElement {
  const { t } = useTranslation();
  const { mediaStore } = useAccountServices();
  const formatValidationError = useValidationMessage();
  const runSave = useSaveFeedback();
  const { stageSize, previewSize, isSideBySide } = useTextureLayout();

  const [corners, setCorners] = useState(DEFAULT_SWATCH_CORNERS);
  const [mode, setMode] = useState<(typeof MODES)[number]>('seamless');
  const [sampleWidthM, setSampleWidthM] = useState(
    CATEGORY_RULES[category].defaultPhotoWidthM,
  );
  const widthError = validateDecimal(sampleWidthM, PHOTO_WIDTH_RULE);
  const { photoSize, tile, isPending, hasFailed } = useTilePreview(photoKey, {
    corners,
    isSeamless: mode === 'seamless',
  });

  async function saveTile(): Promise<void> {
    if (tile) {
      onSave(await storeTile(mediaStore, tile, sampleWidthM), photoKey);
    }
  }

  // In the footer, the width field stays above the keyboard.
  const footer = (
    <View style={[styles.group, isSideBySide && styles.row]}>
      <View style={isSideBySide && styles.fill}>
        <FieldRow>
          <DecimalField
            testID="texture-width"
            label={t('products.texture.sampleWidth')}
            suffix={t('common.unit.m')}
            value={sampleWidthM}
            error={widthError && formatValidationError(widthError)}
            onChange={setSampleWidthM}
          />
          <FieldFrame testID="texture-mode" label={t('products.texture.mode')}>
            <SegmentedControl
              testID="texture-mode"
              options={MODES.map(value => ({
                value,
                label: t(`products.texture.${value}`),
              }))}
              value={mode}
              onChange={setMode}
              style={styles.modes}
            />
          </FieldFrame>
        </FieldRow>
      </View>
      <Button
        testID="texture-submit"
        label={t('products.texture.submit')}
        isDisabled={isPending || hasFailed || widthError !== undefined}
        onPress={() => runSave(saveTile)}
        style={styles.submit}
      />
    </View>
  );

  return (
    <SheetBody footer={footer}>
      {hasFailed && (
        <Banner
          testID="texture-unavailable"
          message={t('products.texture.unavailable')}
        />
      )}
      <View style={[styles.group, isSideBySide && styles.row]}>
        <View style={[styles.stage, stageSize]}>
          {photoSize && (
            <SwatchCropper
              photoKey={photoKey}
              photoSize={photoSize}
              availableSize={stageSize}
              initialCorners={corners}
              onCommit={setCorners}
            />
          )}
        </View>
        <TiledPreview
          tile={tile}
          sampleWidthM={widthError ? null : Number(sampleWidthM)}
          size={previewSize}
          isPending={isPending}
        />
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  fill: { flex: 1 },
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.editorBackground,
  },
  modes: { minHeight: sizes.input },
  submit: { marginTop: spacing.sm },
});
