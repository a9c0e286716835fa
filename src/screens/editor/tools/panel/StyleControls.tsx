import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../../components/design-system';
import type { PanelLayer } from '../../../../domain/records';
import { acceptsButtons } from '../../../../domain/surface/panelLayout';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ScrollRow } from '../../sheet';
import { PatternTile } from '../surface/PatternTile';
import { createPanelSample } from './panelSample';

const CONSTRUCTIONS = ['upholstered', 'hard'] as const;
const TRIMS = ['none', 'buttons', 'metal'] as const;

export function ConstructionChips(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateParams } = useLayerEditor<PanelLayer>();
  return (
    <ChipGroup
      testID="panel-construction"
      options={CONSTRUCTIONS.map(value => ({
        value,
        label: t(`surface.panel.construction.${value}`),
      }))}
      value={layer.params.construction}
      onChange={construction => updateParams({ construction })}
    />
  );
}

export function TrimTiles(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateParams } = useLayerEditor<PanelLayer>();
  const { params } = layer;
  const trims = TRIMS.filter(
    trim => trim !== 'buttons' || acceptsButtons(params),
  );
  const visibleTrim = trims.includes(params.trim) ? params.trim : 'none';
  return (
    <ScrollRow hasTiles>
      {trims.map(trim => (
        <PatternTile
          key={trim}
          testID={`panel-trim-${trim}`}
          label={t(`surface.panel.trim.${trim}`)}
          sample={createPanelSample(layer, params.center, { trim })}
          isSelected={trim === visibleTrim}
          onPress={() => updateParams({ trim })}
        />
      ))}
    </ScrollRow>
  );
}
