// A section of Home with the first `items` of an agenda. It takes no room when the agenda is empty.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LoadError from '../app/LoadError.js';
import AppText from '../ui/AppText.js';
import SectionHeader from '../ui/SectionHeader.js';
import AgendaRow from './AgendaRow.js';

export default function AgendaPreview({ title, agenda, items, onSeeAll }) {
  const { t } = useTranslation('reminder');
  const { groups, error, retry } = agenda;
  const itemCount = Object.values(groups).flat().length;
  if (itemCount === 0 && error === null) return null;

  function renderStatus() {
    if (error) return <LoadError isCompact error={error} onRetry={retry} />;
    return items.length === 0 ? (
      <AppText variant="caption">{t('agenda.nothingDue')}</AppText>
    ) : null;
  }

  return (
    <View>
      <SectionHeader
        title={title}
        actionLabel={itemCount > 0 ? t('seeAll', { count: itemCount }) : null}
        onAction={onSeeAll}
      />
      {items.map((item) => (
        <AgendaRow key={item.key} item={item} />
      ))}
      {renderStatus()}
    </View>
  );
}
