import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type IconComponent } from '../../../../components/design-system';
import { ProductStrip } from '../../../../components/products/ProductStrip';
import {
  CATEGORIES_BY_ROLE,
  PART_ROLES,
  setPartFabric,
  updatePart,
  type PartRole,
} from '../../../../domain/curtain/parts';
import type { CurtainLayer } from '../../../../domain/records';
import { useLayerEditor } from '../../context/LayerEditorContext';
import type { CurtainTab } from './CurtainTab';
import { PartOptions } from './PartOptions';

/** A chip adds its part or selects it. Pressing the selected chip toggles the part's options. */
export function useFabricTab(): CurtainTab {
  const { t } = useTranslation();
  const { layer, updateLayer } = useLayerEditor<CurtainLayer>();
  const [selectedRole, setSelectedRole] = useState<PartRole>('main');
  const [expandedRole, setExpandedRole] = useState<PartRole | null>(null);
  const role = layer.params[selectedRole] ? selectedRole : 'main';
  const isExpanded = expandedRole === role;

  function handleChipPress(chipRole: PartRole): void {
    if (!layer.params[chipRole]) {
      updateLayer(current => updatePart(current, chipRole));
    }
    setSelectedRole(chipRole);
    setExpandedRole(chipRole === role && !isExpanded ? role : null);
  }

  function getChipIcon(chipRole: PartRole): IconComponent | undefined {
    if (chipRole === role) {
      return isExpanded ? ChevronUp : ChevronDown;
    }
    return layer.params[chipRole] ? undefined : Plus;
  }

  return {
    estimateRole: role,
    chips: PART_ROLES.map(chipRole => (
      <Chip
        key={chipRole}
        testID={`curtain-part-${chipRole}`}
        label={t(`pricing.role.${chipRole}`)}
        icon={getChipIcon(chipRole)}
        isSelected={layer.params[chipRole] ? chipRole === role : undefined}
        onPress={() => handleChipPress(chipRole)}
      />
    )),
    content: isExpanded ? (
      <PartOptions role={role} />
    ) : (
      <ProductStrip
        key={role}
        testID="curtain-fabrics"
        categories={CATEGORIES_BY_ROLE[role]}
        selectedProductId={layer.params[role]?.productId}
        onSelect={product =>
          updateLayer(
            current => setPartFabric(current, role, product),
            [product],
          )
        }
      />
    ),
  };
}
