import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { OptionTile } from '../../../../components/design-system';

interface ThumbnailTilesProps<Option extends string> {
  options: readonly Option[];
  thumbnails: Record<NoInfer<Option>, BundledAsset>;
  getLabel: (option: Option) => string;
  /** Omitted for tiles that perform an action instead of making a choice. */
  isSelected?: (option: Option) => boolean;
  isDisabled?: (option: Option) => boolean;
  onSelect: (option: Option) => void;
  /** A tile's test id is `<testID>-<option>`. */
  testID: string;
}

export function ThumbnailTiles<Option extends string>({
  options,
  thumbnails,
  getLabel,
  isSelected,
  isDisabled,
  onSelect,
  testID,
}: ThumbnailTilesProps<Option>): ReactElement[] {
  return options.map(option => (
    <OptionTile
      key={option}
      testID={`${testID}-${option}`}
      label={getLabel(option)}
      isSelected={isSelected?.(option)}
      isDisabled={isDisabled?.(option)}
      onPress={() => onSelect(option)}
    >
      <Image source={thumbnails[option]} style={styles.thumbnail} />
    </OptionTile>
  ));
}

const styles = StyleSheet.create({
  thumbnail: { width: '100%', height: '100%' },
});
