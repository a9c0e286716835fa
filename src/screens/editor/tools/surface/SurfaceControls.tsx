import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../../components/design-system';
import { joinTextParts } from '../../../../domain/text';
import { useLayout } from '../../../../hooks/useLayout';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { EstimateRow, ToolSheet } from '../../sheet';
import { CornersOverlay } from './AreaOverlays';
import { BlendControls, BlendSliders } from './BlendControls';
import type { SurfaceTab } from './SurfaceTab';
import { useAreaTab } from './useAreaTab';
import { useUsageSummary } from './useUsageSummary';

interface SurfaceControlsProps {
  /** The tool's own tabs. "Blend" and "Area" follow them. */
  toolTabs: SurfaceTab[];
  activeTab: string;
  onTabChange: (tab: string) => void;
  /** The name of the shape or layout, which starts the subtitle. */
  styleName?: string;
}

/** The handles and the sheet that the Wall, Panel and Hard finish tools share. */
export function SurfaceControls({
  toolTabs,
  activeTab,
  onTabChange,
  styleName,
}: SurfaceControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { layer } = useLayerEditor();
  const usageSummary = useUsageSummary();
  const areaTab = useAreaTab();
  const blendTab: SurfaceTab = {
    value: 'blend',
    label: t('surface.blend.tab'),
    content: <BlendControls />,
    aside: <BlendSliders />,
  };
  const tabs = [...toolTabs, blendTab, areaTab];
  const tab = tabs.find(({ value }) => value === activeTab) ?? tabs[0];

  // A phone shows the quantities in the subtitle. Under sliders, a tablet has space for one product.
  const productCount = layer.productIds.length;
  const showsEstimate =
    isTablet &&
    tab !== areaTab &&
    (tab.aside ? productCount === 1 : productCount > 0);
  const aside = showsEstimate ? (
    <>
      {tab.aside}
      {tab.aside ? <Divider /> : null}
      <EstimateRow />
    </>
  ) : (
    tab.aside
  );

  return (
    <>
      {tab.overlay ?? <CornersOverlay isMovable={layer.kind === 'panel'} />}
      <ToolSheet
        title={layer.name}
        subtitle={joinTextParts([
          styleName,
          usageSummary || t('surface.noProduct'),
        ])}
        tabs={tabs}
        activeTab={tab.value}
        onTabChange={onTabChange}
        accessory={tab.accessory}
        aside={aside}
      >
        {tab.content}
      </ToolSheet>
    </>
  );
}
