import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CurtainLayer } from '../../../../domain/records';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { OpeningSlider, ValanceDepthSlider } from './CurtainSliders';
import type { CurtainTab } from './CurtainTab';
import { LookTiles } from './LookTiles';
import { SectionChips } from './SectionChips';
import {
  HangingTiles,
  HeadingTiles,
  RailTiles,
  ValanceTiles,
} from './StyleTiles';

const TILES_BY_SECTION = {
  look: LookTiles,
  heading: HeadingTiles,
  hanging: HangingTiles,
  rail: RailTiles,
  valance: ValanceTiles,
};
type StyleSection = keyof typeof TILES_BY_SECTION;

const CURTAIN_SECTIONS = Object.keys(TILES_BY_SECTION) as StyleSection[];
const BLIND_SECTIONS: StyleSection[] = ['look', 'heading', 'valance'];

function renderSlider(section: StyleSection, layer: CurtainLayer): ReactNode {
  if (section === 'valance' && layer.params.valance) {
    return <ValanceDepthSlider />;
  }
  const openingSection = layer.templateId === 'roman' ? 'heading' : 'hanging';
  return section === openingSection ? <OpeningSlider /> : undefined;
}

export function useStyleTab(): CurtainTab {
  const { t } = useTranslation();
  const { layer } = useLayerEditor<CurtainLayer>();
  const [selectedSection, setSelectedSection] = useState<StyleSection>('look');
  const sections =
    layer.templateId === 'roman' ? BLIND_SECTIONS : CURTAIN_SECTIONS;
  // Undo can restore a blind, which lacks some sections.
  const section = sections.includes(selectedSection)
    ? selectedSection
    : 'heading';
  const Tiles = TILES_BY_SECTION[section];

  return {
    chips: (
      <SectionChips
        sections={sections}
        selectedSection={section}
        getLabel={name => t(`curtain.styleSection.${name}`)}
        onSelect={setSelectedSection}
      />
    ),
    content: <Tiles />,
    slider: renderSlider(section, layer),
  };
}
