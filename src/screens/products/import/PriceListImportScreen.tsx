import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  IconButton,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
} from '../../../components/design-system';
import { PRODUCT_CATEGORIES } from '../../../domain/products/categories';
import {
  MAX_FILE_SIZE_MB,
  MAX_ROW_COUNT,
  type PriceListResult,
} from '../../../domain/products/priceList/parsePriceList';
import type { ProductCategory } from '../../../domain/records';
import { useFormat } from '../../../hooks/useFormat';
import { usePlatform } from '../../../hooks/usePlatform';
import { readPriceList } from '../../../services/products/importPriceList';
import { sizes } from '../../../theme/theme';
import { ExampleTable } from './ExampleTable';
import { ImportReview } from './ImportReview';

interface SelectedFile {
  id: string;
  name: string;
  result: PriceListResult | { status: 'unreadable'; rowNumber?: number };
}

export function PriceListImportScreen({
  route,
}: StaticScreenProps<{ category?: ProductCategory }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentPicker, files } = usePlatform();
  const { formatNumber } = useFormat();
  const [file, setFile] = useState<SelectedFile | null>(null);
  const [isReading, setIsReading] = useState(false);
  const limits = {
    rowCount: formatNumber(String(MAX_ROW_COUNT)),
    sizeMb: MAX_FILE_SIZE_MB,
  };

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await documentPicker.pickCsvFile();
      if (pickedFile) {
        setFile(null);
        setIsReading(true);
        setFile({
          id: createId(),
          name: pickedFile.name,
          result: await readPriceList(files, pickedFile),
        });
      }
    } catch {
      setFile({
        id: createId(),
        name: t('products.import.thisFile'),
        result: { status: 'unreadable' },
      });
    } finally {
      setIsReading(false);
    }
  }

  if (file?.result.status === 'parsed') {
    return (
      <Screen testID="import-screen">
        <Header
          title={t('products.import.title')}
          subtitle={file.name}
          onBack={navigation.goBack}
          actions={
            <IconButton
              testID="import-choose-another"
              icon={FolderOpen}
              label={t('products.import.chooseAnother')}
              onPress={chooseFile}
            />
          }
        />
        <ImportReview
          key={file.id}
          priceList={file.result.priceList}
          initialCategory={route.params.category ?? PRODUCT_CATEGORIES[0]}
        />
      </Screen>
    );
  }

  return (
    <Screen testID="import-screen">
      <Header title={t('products.import.title')} onBack={navigation.goBack} />
      <ScreenScrollView maxWidth={sizes.formMaxWidth}>
        {file && (
          <Banner
            testID="import-failure"
            tone="danger"
            icon={CircleAlert}
            title={t('products.import.failedTitle', { name: file.name })}
            message={t(`products.import.failures.${file.result.status}`, {
              ...limits,
              rowNumber: file.result.rowNumber,
            })}
          />
        )}
        <EmptyState
          testID="import-intro"
          icon={FileSpreadsheet}
          title={t('products.import.introTitle')}
          message={t('products.import.introMessage')}
        />
        <ExampleTable />
        <Text variant="caption" color="textSecondary" align="center">
          {t('products.import.limits', limits)}
        </Text>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          testID="import-choose"
          label={t('products.import.choose')}
          isLoading={isReading}
          onPress={chooseFile}
        />
      </ScreenFooter>
    </Screen>
  );
}
