import type { ProductTexture } from '../../domain/products/texture';
import { useFormat } from '../../hooks/useFormat';

/** Returns "0.32 × 0.32 m", or null for a texture whose size is not known. */
export function useTextureSizeText({
  textureWidthM,
  textureHeightM,
}: Partial<ProductTexture>): string | null {
  const { formatMetres, formatNumber } = useFormat();
  if (!textureWidthM || !textureHeightM) {
    return null;
  }
  const width = formatNumber(Number(textureWidthM).toFixed(2), 2);
  return `${width} × ${formatMetres(Number(textureHeightM).toFixed(2))}`;
}
