// The lead list's filters: a row with the Filter button and the statuses, then a chip that removes
// each active filter. `onChange` receives the changed route params.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../../hooks/ui/useStyles.js';
import Chip from '../../ui/Chip.js';
import MenuSheet from '../../ui/MenuSheet.js';
import LeadStatusChips from '../LeadStatusChips.js';
import { useFilterFields } from './filterFields.js';

export default function LeadFilterBar({ filter, periodName, totalCount, onChange }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const fields = useFilterFields({ filter, periodName, onChange });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openTitle, setOpenTitle] = useState(null);
  const openField = fields.find((field) => field.title === openTitle);
  const activeFields = fields.filter((field) => field.value !== null);

  const menuItems = fields.map(({ icon, title, label }) => ({
    icon,
    label: title,
    caption: label,
    onPress: () => setOpenTitle(title),
  }));

  return (
    <>
      <LeadStatusChips
        leading={
          <Chip
            icon="options-outline"
            label={t('list.filter')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
        value={filter.status}
        totalCount={totalCount}
        onChange={(status) => onChange({ status })}
      />
      <View style={styles.activeChips}>
        {activeFields.map((field) => (
          <Chip
            key={field.title}
            isSelected
            icon={field.icon}
            label={field.label}
            aria-label={t('list.removeFilter', { label: field.label })}
            trailingIcon="close"
            style={styles.activeChip}
            onPress={() => field.onChange(null)}
          />
        ))}
      </View>
      <MenuSheet
        isOpen={isMenuOpen}
        title={t('list.filterTitle')}
        items={menuItems}
        onClose={() => setIsMenuOpen(false)}
      />
      {openField ? (
        <openField.SheetComponent {...openField} onClose={() => setOpenTitle(null)} />
      ) : null}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  // The chips wrap, so that no active filter is out of view.
  activeChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  activeChip: { maxWidth: '100%' },
});
