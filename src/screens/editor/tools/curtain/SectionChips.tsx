import type { ReactElement } from 'react';
import { Chip } from '../../../../components/design-system';

interface SectionChipsProps<Section extends string> {
  sections: readonly Section[];
  selectedSection: Section;
  getLabel: (section: Section) => string;
  onSelect: (section: NoInfer<Section>) => void;
}

export function SectionChips<Section extends string>({
  sections,
  selectedSection,
  getLabel,
  onSelect,
}: SectionChipsProps<Section>): ReactElement[] {
  return sections.map(section => (
    <Chip
      key={section}
      testID={`curtain-section-${section}`}
      label={getLabel(section)}
      isSelected={section === selectedSection}
      onPress={() => onSelect(section)}
    />
  ));
}
