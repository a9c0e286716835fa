import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../../../components/design-system';
import { slideLayer } from '../../../../domain/layers';
import type { CurtainLayer } from '../../../../domain/records';
import { useLayout } from '../../../../hooks/useLayout';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { CornerHandles, LayerGestures, SizeLabels } from '../../overlay';
import { EstimateRow, ScrollRow, ToolSheet } from '../../sheet';
import { BayOutlines } from './BayOutlines';
import { OpeningSlider } from './CurtainSliders';
import { useCurtainSummary } from './useCurtainSummary';
import { useFabricTab } from './useFabricTab';
import { useFitTab } from './useFitTab';
import { useJoinTab } from './useJoinTab';
import { useStyleTab } from './useStyleTab';

const TAB_NAMES = ['style', 'fabric', 'join', 'fit'] as const;

export function CurtainControls(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { layer } = useLayerEditor<CurtainLayer>();
  const summary = useCurtainSummary(layer);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('style');
  const tabs = {
    style: useStyleTab(),
    fabric: useFabricTab(),
    join: useJoinTab(),
    fit: useFitTab(),
  };
  const {
    chips,
    content,
    slider,
    handles,
    estimateRole = 'main',
  } = tabs[tabName];

  const aside = (
    <>
      {slider ?? <OpeningSlider />}
      <Divider />
      <EstimateRow roles={[estimateRole]} />
    </>
  );
  return (
    <>
      <LayerGestures dragLayer={slideLayer} />
      {handles ?? (
        <>
          <BayOutlines />
          <CornerHandles />
          <SizeLabels />
        </>
      )}
      <ToolSheet
        title={layer.name}
        subtitle={summary}
        tabs={TAB_NAMES.map(value => ({
          value,
          label: t(`curtain.tab.${value}`),
        }))}
        activeTab={tabName}
        onTabChange={setTabName}
        accessory={<ScrollRow key={tabName}>{chips}</ScrollRow>}
        aside={isTablet ? aside : undefined}
      >
        <View>
          {content}
          {!isTablet && slider}
        </View>
      </ToolSheet>
    </>
  );
}
