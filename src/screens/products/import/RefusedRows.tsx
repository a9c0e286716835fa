import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/design-system';
import { CATEGORY_RULES } from '../../../domain/products/categories';
import type {
  RefusedRow,
  RowRefusal,
} from '../../../domain/products/priceList/ImportPlanner';
import { joinTextParts, truncateText } from '../../../domain/text';
import { useValidationMessage } from '../../../hooks/useValidationMessage';
import { RowSection } from './RowSection';

const MAX_QUOTED_LENGTH = 24;

function abbreviateCell(text: string): string {
  const truncatedText = truncateText(text, MAX_QUOTED_LENGTH);
  return truncatedText === text ? text : `${truncatedText}…`;
}

export function RefusedRows({
  rows,
}: {
  rows: readonly RefusedRow[];
}): ReactElement {
  const { t } = useTranslation();
  const formatValidationError = useValidationMessage();

  function formatRefusal(refusal: RowRefusal): string {
    switch (refusal.code) {
      case 'invalidValue': {
        const field = t(`products.fields.${refusal.field}`);
        return refusal.error.code === 'required'
          ? t('products.import.refusals.missingValue', { field })
          : t('products.import.refusals.invalidValue', {
              field,
              text: abbreviateCell(refusal.text),
              reason: formatValidationError(refusal.error),
            });
      }
      case 'scientificNotation':
        return t('products.import.refusals.scientificNotation', {
          field: t(`products.fields.${refusal.field}`),
          text: abbreviateCell(refusal.text),
        });
      case 'otherCurrency':
        return t('products.import.refusals.otherCurrency', {
          text: abbreviateCell(refusal.text),
          currency: refusal.currency,
        });
      case 'wrongUnit':
        return t('products.import.refusals.wrongUnit', {
          text: abbreviateCell(refusal.text),
          category: t(`common.category.${refusal.category}`),
          units: CATEGORY_RULES[refusal.category].units
            .map(unit => t(`common.unit.${unit}`))
            .join(', '),
        });
      case 'notYesOrNo':
        return t('products.import.refusals.notYesOrNo', {
          text: abbreviateCell(refusal.text),
        });
      case 'repeated':
        return t('products.import.refusals.repeated', {
          firstRowNumber: refusal.firstRowNumber,
        });
      case 'readOnly':
        return t('common.readOnly');
      default:
        return t(`products.import.refusals.${refusal.code}`);
    }
  }

  function renderRow({ rowNumber, label, refusal }: RefusedRow): ReactElement {
    const title = joinTextParts([
      t('products.import.row', { rowNumber }),
      label,
    ]);
    return (
      <ListRow
        testID="import-refused-row"
        title={title}
        subtitle={formatRefusal(refusal)}
      />
    );
  }

  return (
    <RowSection
      testID="import-refused"
      title={t('products.import.refusedRows')}
      rows={rows}
      renderRow={renderRow}
    />
  );
}
