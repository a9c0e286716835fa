import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  Section,
  Text,
  Touchable,
  useSaveFeedback,
} from '../../components/design-system';
import { PendingBadge } from '../../components/media/PendingBadge';
import {
  findNextContact,
  sortFollowUps,
} from '../../domain/customers/followUps';
import type { FollowUp } from '../../domain/records';
import { joinTextParts } from '../../domain/text';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useChildRecords } from '../../hooks/useChildRecords';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { colors, radii, spacing } from '../../theme/theme';

interface FollowUpTimelineProps {
  customerId: string;
  onAdd: () => void;
  onEdit: (followUp: FollowUp) => void;
}

export function FollowUpTimeline({
  customerId,
  onAdd,
  onEdit,
}: FollowUpTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { recordStore } = useAccountServices();
  const runSave = useSaveFeedback();
  const today = useToday();
  const followUps = sortFollowUps(useChildRecords('followUp', customerId));
  const nextContact = findNextContact(followUps);

  return (
    <Section
      title={t('customers.followUps.title')}
      action={{
        testID: 'follow-up-add',
        label: t('customers.followUps.add'),
        onPress: onAdd,
      }}
    >
      {followUps.length === 0 && (
        <Text color="textSecondary">{t('customers.followUps.empty')}</Text>
      )}
      <View>
        {nextContact && (
          <TimelineEntry
            testID="next-contact"
            isHighlighted
            caption={t(
              nextContact.date < today
                ? 'customers.followUps.overdueContact'
                : 'customers.followUps.nextContact',
            )}
            text={formatRelativeDate(nextContact.date)}
            onPress={() => onEdit(nextContact.followUp)}
          >
            <Chip
              testID="next-contact-done"
              icon={Check}
              label={t('common.done')}
              onPress={() =>
                runSave(() =>
                  recordStore.updateRecord(
                    'followUp',
                    nextContact.followUp.id,
                    { nextAt: null },
                  ),
                )
              }
            />
          </TimelineEntry>
        )}
        {followUps.map((followUp, index) => (
          <TimelineEntry
            key={followUp.id}
            testID="follow-up-entry"
            caption={joinTextParts([
              t(`customers.followUps.stage.${followUp.data.stage}`, {
                defaultValue: followUp.data.stage,
              }),
              formatRelativeDate(followUp.data.at),
            ])}
            text={followUp.data.text}
            isLast={index === followUps.length - 1}
            onPress={() => onEdit(followUp)}
          >
            <PendingBadge isPending={followUp.isPending} />
          </TimelineEntry>
        ))}
      </View>
    </Section>
  );
}

interface TimelineEntryProps {
  caption: string;
  text: string;
  isHighlighted?: boolean;
  isLast?: boolean;
  onPress: () => void;
  children: ReactNode;
  testID: string;
}

function TimelineEntry({
  caption,
  text,
  isHighlighted = false,
  isLast = false,
  onPress,
  children,
  testID,
}: TimelineEntryProps): ReactElement {
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, isHighlighted && styles.highlightedDot]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Touchable testID={testID} onPress={onPress} style={styles.content}>
        <Text
          variant="caption"
          color={isHighlighted ? 'accentText' : 'textSecondary'}
        >
          {caption}
        </Text>
        <Text>{text}</Text>
      </Touchable>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
  },
  highlightedDot: { backgroundColor: colors.accent },
  line: { flex: 1, width: 1, backgroundColor: colors.border },
  content: { flex: 1, paddingBottom: spacing.lg },
});
