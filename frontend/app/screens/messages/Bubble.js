import { formatMoment } from '@doorsill/domain/calendar/format.js';
import { recentDay, recentMomentInPhrase } from '@doorsill/domain/calendar/recent.js';
import { nameOf } from '@doorsill/domain/messages/people.js';
import { View } from 'react-native';
import { Icon, Text } from '../../../src/components';
import { OUTBOX_STATES, RefusedChoices } from '../../../src/components/OutboxStatus';
import { Photo } from '../../../src/components/photos/Photo';
import { RADIUS } from '../../../src/config/theme';
import { makeStyles, OnNavy } from '../../../src/context/theme';

function footnoteOf({ outboxItem, readBy, sentAt }, lease, today) {
  if (outboxItem) {
    const { label, icon } = OUTBOX_STATES[outboxItem.state];
    return {
      icon,
      words: outboxItem.progress === null ? label : `${label} ${Math.round(outboxItem.progress * 100)}%`,
    };
  }
  const time = formatMoment(sentAt, 'time');
  if (!readBy) return { words: time };
  const how =
    lease.tenantIds.length > 1
      ? `by ${readBy.map(({ id }) => nameOf(lease, id)).join(', ')}`
      : recentMomentInPhrase(readBy[0].readAt, today);
  return { icon: 'checkmark-done', words: how === time ? `Read ${how}` : `${time} · Read ${how}` };
}

function SmallPrint({ icon, words, variant = 'caption', tone = 'soft', style }) {
  const styles = useStyles();
  return (
    <View style={[styles.smallPrint, style]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant={variant} tone={tone} style={styles.small}>
        {words}
      </Text>
    </View>
  );
}

/** One message of `useConversation`, under its day's name if it is that day's first. */
export function Bubble({ message, lease, today, onOpenPhoto }) {
  const styles = useStyles();
  const { mine, text, photoKey, senderId, outboxItem } = message;
  const sender = mine ? 'You' : nameOf(lease, senderId);
  const senderIsObvious = mine || (lease.tenantIds.length < 2 && lease.memberIds.includes(senderId));

  return (
    <View style={message.opensRun ? styles.opensRun : styles.inRun}>
      {message.opensDay && (
        <Text variant="caption" role="heading" aria-level={2} center style={styles.day}>
          {recentDay(message.sentAt, today)}
        </Text>
      )}
      {message.opensRun && !senderIsObvious && (
        <Text variant="chip" tone="soft" numberOfLines={1} style={styles.sender}>
          {sender}
        </Text>
      )}
      <OnNavy value={mine}>
        <View
          role="group"
          aria-label={`From ${sender}`}
          style={[styles.bubble, mine ? styles.mine : styles.theirs, photoKey && styles.wide]}
        >
          {message.announcement && (
            <SmallPrint
              icon="megaphone"
              words="Announcement"
              variant="chip"
              tone={mine ? 'totalOnNavy' : 'waiting'}
            />
          )}
          {photoKey && (
            <OnNavy value={false}>
              <Photo
                photoKey={photoKey}
                label="Photo"
                onPress={() => onOpenPhoto(photoKey)}
                style={styles.photo}
              />
            </OnNavy>
          )}
          {text !== '' && (
            <Text selectable accessibilityHint={`From ${sender}`}>
              {text}
            </Text>
          )}
          <SmallPrint {...footnoteOf(message, lease, today)} style={styles.atEnd} />
        </View>
      </OnNavy>
      {outboxItem?.state === 'refused' && (
        <View style={[styles.atEnd, styles.refusal]}>
          <RefusedChoices item={outboxItem} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  opensRun: { paddingTop: 12 },
  inRun: { paddingTop: 5 },
  day: { paddingTop: 4, paddingBottom: 12 },
  sender: { maxWidth: '80%', paddingLeft: 14, paddingBottom: 3 },
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    borderColor: palette.block,
    backgroundColor: palette.block,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  wide: { width: 250 },
  photo: { aspectRatio: 3 / 2, marginVertical: 4 },
  smallPrint: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  small: { flexShrink: 1, fontSize: 12 },
  atEnd: { alignSelf: 'flex-end' },
  refusal: { maxWidth: '80%', paddingTop: 4 },
}));
