import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/theme';
import { Section, Text, Touchable } from '../design-system';
import { SAMPLE_ROOMS, type SampleRoom } from './sampleRooms';

export function SampleRoomRow({
  onSelect,
  testID,
}: {
  onSelect: (room: SampleRoom) => void;
  testID: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('design.trySampleRoom')}>
      <View style={styles.row}>
        {SAMPLE_ROOMS.map(room => (
          <Touchable
            key={room.id}
            testID={`${testID}-${room.id}`}
            onPress={() => onSelect(room)}
            style={styles.tile}
          >
            <View style={styles.frame}>
              <Image
                source={room.photo}
                resizeMethod="resize"
                style={styles.photo}
              />
            </View>
            <Text variant="captionMedium" numberOfLines={2}>
              {t(`design.sampleRooms.${room.id}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, gap: spacing.xs },
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
});
