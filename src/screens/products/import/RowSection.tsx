import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  ListGroup,
  Section,
  SheetContainer,
} from '../../../components/design-system';
import { useLayout } from '../../../hooks/useLayout';

const INLINE_ROW_COUNT = 3;

interface RowSectionProps<Row> {
  title: string;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
  testID: string;
}

/** The first rows of a list of any length, with all of them in a sheet. */
export function RowSection<Row extends { rowNumber: number }>({
  title,
  rows,
  renderRow,
  testID,
}: RowSectionProps<Row>): ReactElement | null {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) {
    return null;
  }

  const expandAction = {
    testID: `${testID}-all`,
    label: t('common.seeAll'),
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section
      title={title}
      action={rows.length > INLINE_ROW_COUNT ? expandAction : undefined}
    >
      <ListGroup>
        {rows.slice(0, INLINE_ROW_COUNT).map(row => (
          <Fragment key={row.rowNumber}>{renderRow(row)}</Fragment>
        ))}
      </ListGroup>
      <SheetContainer
        testID={`${testID}-sheet`}
        isTall
        title={title}
        isVisible={isExpanded}
        onClose={() => setIsExpanded(false)}
      >
        <FlashList
          data={rows}
          keyExtractor={row => String(row.rowNumber)}
          renderItem={({ item }) => renderRow(item)}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={{ paddingHorizontal: margin }}
        />
      </SheetContainer>
    </Section>
  );
}
