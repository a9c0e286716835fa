import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findSnapshot } from '../../../../domain/layers';
import type { WallLayer } from '../../../../domain/records';
import type { WallBand } from '../../../../domain/surface/defaults';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ScrollRow } from '../../sheet';
import { PatternTile } from '../surface/PatternTile';
import { createSampleLayer } from '../surface/sampleLayer';
import { TileGuides } from '../surface/TileGuides';

/** The edges of the repeats in a sample that is two repeats wide. */
const MATCHES = [
  { patternMatch: 'straight', guides: 'M50 0V100M0 50H100' },
  { patternMatch: 'halfDrop', guides: 'M50 0V100M0 50H50M50 25H100M50 75H100' },
] as const;

export function MatchTiles({
  productId,
}: Pick<WallBand, 'productId'>): ReactElement {
  const { t } = useTranslation();
  const { layer, updateParams } = useLayerEditor<WallLayer>();
  const sampleSizeM =
    2 * Number(findSnapshot(layer, productId)?.textureWidthM ?? 0.25);
  return (
    <ScrollRow hasTiles>
      {MATCHES.map(({ patternMatch, guides }) => (
        <PatternTile
          key={patternMatch}
          testID={`wall-match-${patternMatch}`}
          label={t(`surface.wall.match.${patternMatch}`)}
          sample={createSampleLayer(layer, sampleSizeM, {
            patternMatch,
            bands: [{ productId, share: '1' }],
          })}
          isSelected={patternMatch === layer.params.patternMatch}
          onPress={() => updateParams({ patternMatch })}
        >
          <TileGuides path={guides} color="surface" />
        </PatternTile>
      ))}
    </ScrollRow>
  );
}
