import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canHaveFixedHeight,
  isCutoutCategory,
  ROLL_FIELDS,
} from '../../../domain/products/categories';
import type { LibraryItem, ProductData } from '../../../domain/records';
import { useFormat } from '../../../hooks/useFormat';
import { ListGroup, ListRow } from '../../design-system';
import { useTextureSizeText } from '../useTextureSizeText';

export function ProductFacts({
  data,
}: {
  data: ProductData | LibraryItem;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMetres } = useFormat();
  const textureSize = useTextureSizeText(data);
  const { category, textureWidthM } = data;
  return (
    <ListGroup>
      {ROLL_FIELDS.filter(field => Number(data[field]) > 0).map(field => (
        <ListRow
          key={field}
          testID={`product-fact-${field}`}
          title={t(`products.fields.${field}`)}
          value={formatMetres(data[field] ?? '0')}
        />
      ))}
      {canHaveFixedHeight(category) && (
        <ListRow
          title={t('products.fields.fixedHeight')}
          value={t(
            data.fixedHeight ? 'products.detail.yes' : 'products.detail.no',
          )}
        />
      )}
      {textureSize ? (
        <ListRow
          title={t(
            isCutoutCategory(category)
              ? 'products.detail.cutoutSize'
              : 'products.detail.tileSize',
          )}
          value={textureSize}
        />
      ) : null}
      {textureWidthM && !textureSize ? (
        <ListRow
          title={t('products.fields.cutoutWidthM')}
          value={formatMetres(textureWidthM)}
        />
      ) : null}
      <ListRow
        title={t('products.detail.pricedPer')}
        value={t(`products.detail.unitName.${data.unit}`)}
      />
    </ListGroup>
  );
}
