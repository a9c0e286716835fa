import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoSearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      testID="no-search-results"
      icon={Search}
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage', { query: query.trim() })}
    />
  );
}
