import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { OptionTile } from '../../../../components/design-system';
import { ScrollRow } from '../../sheet';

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
  /** Tiles that come before the thumbnails. */
  children?: ReactNode;
}

export function ThumbnailTiles<Option extends string>({
  options,
  thumbnails,
  getLabel,
  isSelected,
  isDisabled,
  onSelect,
  testID,
  children,
}: ThumbnailTilesProps<Option>): ReactElement {
  return (
    <ScrollRow>
      <View role={isSelected && 'radiogroup'} style={styles.row}>
        {children}
        {options.map(option => (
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
        ))}
      </View>
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  thumbnail: { width: '100%', height: '100%' },
});
