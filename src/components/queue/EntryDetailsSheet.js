// Everything that a queue entry and its dependent items contain. Open while mounted.

import { differenceWith } from 'es-toolkit/array/differenceWith';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import Card from '../ui/Card.js';
import Sheet from '../ui/Sheet.js';
import CopyButton from './CopyButton.js';

/** A dependent item omits the fields that `entry` already shows, such as the customer's name. */
function describeEntry(entry, describeItem) {
  const entryDescription = describeItem(entry);
  const dependentDescriptions = entry.dependentItems.map(describeItem).map((description) => ({
    ...description,
    fields: differenceWith(description.fields, entryDescription.fields, isEqual),
  }));
  return [entryDescription, ...dependentDescriptions];
}

function formatDescription({ heading, fields }) {
  return [heading, ...fields.map(({ label, value }) => `${label}: ${value}`)].join('\n');
}

function ItemContent({ heading, fields }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.stack}>
      <AppText variant="overline">{heading}</AppText>
      {fields.map(({ label, value }) => (
        <View key={label} style={styles.field}>
          <AppText color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export default function EntryDetailsSheet({ entry, describeItem, onDiscard, onClose }) {
  const { t } = useTranslation('queue');
  const styles = useStyles(createStyles);
  const descriptions = describeEntry(entry, describeItem);

  const footer = (
    <ButtonRow>
      {entry.items.length > 0 ? (
        <Button variant="outline" label={t('discard.action')} onPress={onDiscard} />
      ) : null}
      <CopyButton text={descriptions.map(formatDescription).join('\n\n')} />
    </ButtonRow>
  );

  return (
    <Sheet
      isOpen
      title={descriptions[0].title}
      footer={footer}
      contentStyle={styles.stack}
      onClose={onClose}
    >
      {descriptions.map(({ heading, fields }, index) => (
        <ItemContent key={index} heading={heading} fields={fields} />
      ))}
    </Sheet>
  );
}

const createStyles = ({ spacing }) => ({
  stack: { gap: spacing.sm },
  field: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { flex: 2 },
});
