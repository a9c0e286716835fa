import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  FieldFrame,
  FieldRow,
  Section,
  SelectField,
} from '../../../components/design-system';
import { useCategoryOptions } from '../../../components/products/useCategoryOptions';
import {
  setColumn,
  type ImportOptions,
} from '../../../domain/products/priceList/importOptions';
import type { PriceList } from '../../../domain/products/priceList/parsePriceList';
import {
  IMPORT_FIELDS,
  type ImportField,
} from '../../../domain/products/priceList/vocabulary';
import { splitIntoChunks } from '../../../services/splitIntoChunks';
import { spacing } from '../../../theme/theme';

const NO_COLUMN = 'none';
const NUMBER_FORMATS = [
  { value: '.', label: '1,250.50' },
  { value: ',', label: '1.250,50' },
] as const;

interface ImportOptionFieldsProps {
  priceList: PriceList;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ImportOptionFields({
  priceList,
  options,
  onChange,
}: ImportOptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const columnOptions = [
    { value: NO_COLUMN, label: t('products.import.notImported') },
    ...priceList.headers.map((header, index) => ({
      value: String(index),
      label: header || t('products.import.column', { number: index + 1 }),
    })),
  ];

  function renderColumnField(field: ImportField): ReactElement {
    return (
      <SelectField
        key={field}
        testID={`import-column-${field}`}
        label={t(`products.fields.${field}`)}
        options={columnOptions}
        value={String(options.mapping[field] ?? NO_COLUMN)}
        onChange={value =>
          onChange(
            setColumn(
              priceList,
              options,
              field,
              value === NO_COLUMN ? undefined : Number(value),
            ),
          )
        }
      />
    );
  }

  return (
    <Section title={t('products.import.columns')}>
      <View style={styles.fields}>
        <SelectField
          testID="import-category"
          label={t('products.import.defaultCategory')}
          hint={t('products.import.defaultCategoryHint')}
          options={categoryOptions}
          value={options.defaultCategory}
          onChange={defaultCategory =>
            onChange({ ...options, defaultCategory })
          }
        />
        {splitIntoChunks(IMPORT_FIELDS, 2).map(fields => (
          <FieldRow key={fields[0]}>{fields.map(renderColumnField)}</FieldRow>
        ))}
        <FieldFrame
          testID="import-number-format"
          label={t('products.import.numberFormat')}
        >
          <ChipGroup
            isWrapped
            testID="import-number-format"
            options={NUMBER_FORMATS}
            value={options.decimalSeparator}
            onChange={decimalSeparator =>
              onChange({ ...options, decimalSeparator })
            }
          />
        </FieldFrame>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
