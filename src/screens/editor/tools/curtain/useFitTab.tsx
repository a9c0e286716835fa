import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CurtainLayer } from '../../../../domain/records';
import { useLayout } from '../../../../hooks/useLayout';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { BrightnessSlider, LayerOptions, SizeFields } from '../../sheet';
import { BayControls } from './BayControls';
import {
  ArchRiseSlider,
  FullnessSlider,
  OpeningSlider,
} from './CurtainSliders';
import type { CurtainTab } from './CurtainTab';
import { SectionChips } from './SectionChips';
import { ShapeHandles } from './ShapeHandles';
import { ShapeTiles } from './ShapeTiles';

function AdjustSliders(): ReactElement {
  const { isTablet } = useLayout();
  const { layer } = useLayerEditor<CurtainLayer>();
  return (
    <View>
      {!isTablet && <OpeningSlider />}
      {layer.templateId !== 'roman' && <FullnessSlider />}
      <BrightnessSlider testID="curtain-brightness" />
    </View>
  );
}

const CONTENT_BY_SECTION = {
  size: SizeFields,
  shape: ShapeTiles,
  bay: BayControls,
  adjust: AdjustSliders,
  more: LayerOptions,
};
type FitSection = keyof typeof CONTENT_BY_SECTION;

const SECTIONS = Object.keys(CONTENT_BY_SECTION) as FitSection[];

export function useFitTab(): CurtainTab {
  const { t } = useTranslation();
  const { isIrregular } = useLayerEditor<CurtainLayer>().layer.params;
  const [section, setSection] = useState<FitSection>('size');
  const Content = CONTENT_BY_SECTION[section];
  const isEditingShape = section === 'shape';

  return {
    chips: (
      <SectionChips
        sections={SECTIONS}
        selectedSection={section}
        getLabel={name => t(`curtain.fitSection.${name}`)}
        onSelect={setSection}
      />
    ),
    content: <Content />,
    slider: isEditingShape ? <ArchRiseSlider /> : undefined,
    handles: isEditingShape && isIrregular ? <ShapeHandles /> : undefined,
  };
}
