import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { SegmentedControl } from '../../design-system';

const SOURCES = ['own', 'library'] as const;

export type CatalogueSource = (typeof SOURCES)[number];

interface SourceControlProps {
  value: CatalogueSource;
  onChange: (source: CatalogueSource) => void;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

export function SourceControl(props: SourceControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      options={SOURCES.map(value => ({
        value,
        label: t(`products.sources.${value}`),
      }))}
    />
  );
}
