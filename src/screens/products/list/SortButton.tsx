import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  IconButton,
  ListRow,
  Sheet,
  Touchable,
} from '../../../components/design-system';
import {
  SORT_ORDERS,
  type SortOrder,
} from '../../../domain/products/catalogue';

interface SortButtonProps {
  value: SortOrder;
  onChange: (order: SortOrder) => void;
}

export function SortButton({ value, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        testID="products-sort"
        icon={ArrowUpDown}
        label={t('products.sort.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        testID="products-sort-sheet"
        title={t('products.sort.title')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup">
          {SORT_ORDERS.map(order => (
            <Touchable
              key={order}
              testID={`products-sort-${order}`}
              role="radio"
              aria-checked={order === value}
              onPress={() => {
                setIsOpen(false);
                onChange(order);
              }}
            >
              <ListRow
                title={t(`products.sort.${order}`)}
                trailing={order === value && <Icon icon={Check} />}
              />
            </Touchable>
          ))}
        </View>
      </Sheet>
    </>
  );
}
