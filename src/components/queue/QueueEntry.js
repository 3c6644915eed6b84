// A waiting entry as a row, or a rejected one as a card with the items that it blocks.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import RejectionPanel from './RejectionPanel.js';

function DependentItems({ items, describeItem }) {
  const { t } = useTranslation('queue');
  const styles = useStyles(createStyles);
  if (items.length === 0) return null;

  return (
    <View style={styles.dependents}>
      <AppText variant="overline">{t('dependents')}</AppText>
      {items.map((item) => {
        const { icon, caption } = describeItem(item);
        return (
          <View key={item.documentId} style={styles.dependent}>
            <Icon name={icon} size={16} color="textSecondary" />
            <AppText variant="caption" color="textPrimary" numberOfLines={2} style={styles.caption}>
              {caption}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export default function QueueEntry({ entry, describeItem, onOpen, onDiscard }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { icon, title, caption } = describeItem(entry);
  const isRejected = entry.rejection !== null;

  const row = (
    <Row
      leading={<IconCircle icon={icon} tone={isRejected ? 'danger' : 'warning'} />}
      title={title}
      caption={caption}
      trailing={<Icon name="chevron-forward" size={16} color="textSecondary" />}
      hasDivider={!isRejected}
      onPress={onOpen}
    />
  );
  if (!isRejected) return row;

  function openMergedLead(lead) {
    if (!lead.isRestricted) navigation.navigate('LeadDetail', { leadId: lead.id });
  }

  return (
    <Card style={styles.card}>
      {row}
      <DependentItems items={entry.dependentItems} describeItem={describeItem} />
      {/* The key resets the panel's state when the list recycles this card. */}
      <RejectionPanel
        key={entry.documentId}
        entry={entry}
        onDiscard={onDiscard}
        onMerged={openMergedLead}
      />
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { marginBottom: spacing.md, paddingTop: 2 },
  dependents: { gap: 6, marginBottom: spacing.md },
  dependent: { flexDirection: 'row', gap: spacing.sm },
  caption: { flex: 1 },
});
