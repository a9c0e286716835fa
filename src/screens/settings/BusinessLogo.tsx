import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon } from '../../components/design-system';
import { MediaImage } from '../../components/media/MediaImage';
import type { MediaKey } from '../../domain/records';
import { colors, radii, spacing } from '../../theme/theme';

const LOGO_SIZE_PT = 52;

/** The logo, or the business's initials, or an icon until either is set. */
export function BusinessLogo({
  name,
  logoKey,
}: {
  name: string;
  logoKey?: MediaKey | null;
}): ReactElement {
  if (logoKey) {
    return (
      <MediaImage
        testID="business-logo"
        mediaKey={logoKey}
        resizeMode="contain"
        style={styles.logo}
      />
    );
  }
  return (
    <View style={styles.logo}>
      {name.trim() ? (
        <Avatar variant="business" name={name} size={LOGO_SIZE_PT} />
      ) : (
        <Icon icon={Store} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: LOGO_SIZE_PT,
    height: LOGO_SIZE_PT,
    marginVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
});
