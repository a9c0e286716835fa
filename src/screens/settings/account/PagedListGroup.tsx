import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup } from '../../../components/design-system';

const PAGE_SIZE = 10;

interface PagedListGroupProps<Item> {
  title?: string;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  testID: string;
}

/** Renders a page of rows at a time: an import can leave thousands of records pending. */
export function PagedListGroup<Item>({
  title,
  items,
  renderRow,
  testID,
}: PagedListGroupProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (items.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          testID={`${testID}-more`}
          variant="link"
          label={t('sync.showMore', { count: items.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
