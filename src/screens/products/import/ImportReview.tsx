import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ProgressBar,
  ScreenFooter,
  ScreenScrollView,
  Skeleton,
  useSaveFeedback,
} from '../../../components/design-system';
import {
  createImportOptions,
  type ImportOptions,
} from '../../../domain/products/priceList/importOptions';
import type { ImportPlan } from '../../../domain/products/priceList/ImportPlanner';
import type { PriceList } from '../../../domain/products/priceList/parsePriceList';
import type { ProductCategory } from '../../../domain/records';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { useSettings } from '../../../hooks/useSettings';
import { applyImportPlan } from '../../../services/products/importPriceList';
import { sizes, spacing } from '../../../theme/theme';
import { ImportOptionFields } from './ImportOptionFields';
import { ImportPreview } from './ImportPreview';
import { RefusedRows } from './RefusedRows';
import { useImportPlan } from './useImportPlan';

interface ImportReviewProps {
  priceList: PriceList;
  initialCategory: ProductCategory;
}

/** Shows what a price list would change, lets the user correct how it is read, and imports it. */
export function ImportReview({
  priceList,
  initialCategory,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordStore } = useAccountServices();
  const { decimalSeparator, formatNumber } = useFormat();
  const { isWide } = useLayout();
  const runSave = useSaveFeedback();
  const { currency } = useSettings();
  const [options, setOptions] = useState<ImportOptions>(() => ({
    ...createImportOptions(priceList, initialCategory, decimalSeparator),
    currency,
  }));
  const [progress, setProgress] = useState<number | null>(null);
  const { plan, isCurrent } = useImportPlan(priceList, options);
  const changedRowCount =
    plan?.acceptedRows.filter(row => row.action !== 'keep').length ?? 0;
  const countOptions = {
    count: changedRowCount,
    formattedCount: formatNumber(String(changedRowCount)),
  };

  async function importProducts(currentPlan: ImportPlan): Promise<void> {
    setProgress(0);
    const isSaved = await runSave(
      () => applyImportPlan(recordStore, currentPlan, setProgress),
      t('products.import.imported', countOptions),
    );
    if (!isSaved) {
      // A new plan leaves out the rows that were saved before the failure.
      setOptions(current => ({ ...current }));
      setProgress(null);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function getSubmitLabel(): string {
    if (progress !== null) {
      return t('products.import.importing');
    }
    if (!isCurrent) {
      return t('products.import.checking');
    }
    return changedRowCount > 0
      ? t('products.import.submit', countOptions)
      : t('products.import.nothingToImport');
  }

  return (
    <>
      <ScreenScrollView maxWidth={isWide ? undefined : sizes.formMaxWidth}>
        <View
          style={[
            styles.sections,
            isWide && styles.columns,
            progress !== null && styles.disabled,
          ]}
        >
          <View style={[styles.sections, isWide && styles.column]}>
            {plan ? (
              <ImportPreview plan={plan} />
            ) : (
              <Skeleton style={styles.skeleton} />
            )}
            {plan && <RefusedRows rows={plan.refusedRows} />}
          </View>
          <View style={isWide && styles.column}>
            <ImportOptionFields
              priceList={priceList}
              options={options}
              onChange={setOptions}
            />
          </View>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <View style={styles.footer}>
          {progress !== null && (
            <ProgressBar
              testID="import-progress"
              progress={progress}
              label={t('products.import.importing')}
            />
          )}
          <Button
            testID="import-submit"
            label={getSubmitLabel()}
            isLoading={progress !== null || !isCurrent}
            isDisabled={changedRowCount === 0}
            onPress={() => plan && importProducts(plan)}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  columns: { flexDirection: 'row-reverse', gap: spacing.xxl },
  column: { flex: 1 },
  disabled: { pointerEvents: 'none' },
  skeleton: { height: 240 },
  footer: { gap: spacing.md },
});
