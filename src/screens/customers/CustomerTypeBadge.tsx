import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/design-system';
import type { CustomerType } from '../../domain/records';
import type { Tone } from '../../theme/theme';

const TYPE_TONES: Record<CustomerType, Tone> = {
  prospective: 'neutral',
  key: 'accent',
  purchased: 'success',
};

export function CustomerTypeBadge({
  type,
}: {
  type: CustomerType;
}): ReactElement {
  const { t } = useTranslation();
  // A newer app version can sync a type that has no translation here.
  return (
    <Badge
      testID="customer-type"
      label={t(`customers.type.${type}`, { defaultValue: type })}
      tone={TYPE_TONES[type]}
    />
  );
}
