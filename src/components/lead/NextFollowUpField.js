// The optional date of the next follow-up: quick choices, and the native picker for any other.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { getDefaultNextAt } from '../../../domain/lead/followUp.js';
import { isLeadClosed } from '../../../domain/reminder/reminder.js';
import { useSession } from '../../context/SessionContext.js';
import { useNow, useToday } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import ProjectDateTimePicker from '../app/ProjectDateTimePicker.js';
import Chip from '../ui/Chip.js';
import IconButton from '../ui/IconButton.js';
import PressableField from '../ui/PressableField.js';

const QUICK_CHOICES = [
  { labelKey: 'common:time.tomorrow', dayCount: 1 },
  { labelKey: 'followUp.inThreeDays', dayCount: 3 },
  { labelKey: 'followUp.inOneWeek', dayCount: 7 },
];

/** Returns why a date would set no reminder, that `value` is the pending one, or else null. */
function useReminderHint(subject, value) {
  const { t } = useTranslation('lead');
  const { userId } = useSession();
  if (isLeadClosed(subject)) return t('followUp.noReminder.closed');
  if (subject.ownerId !== userId) return t('followUp.noReminder.notOwner');
  return value !== null && value === subject.nextFollowUpAt ? t('followUp.pendingReminder') : null;
}

export default function NextFollowUpField({ subject, value, onChange }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const { formatTime, formatWeekdayDate } = useFormatters();
  const today = useToday();
  const now = useNow();
  const hint = useReminderHint(subject, value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmPicker(nextAt) {
    setIsPickerOpen(false);
    onChange(nextAt);
  }

  const clearButton = (
    <IconButton
      variant="plain"
      icon="close"
      label={t('followUp.clearNext')}
      onPress={() => onChange(null)}
    />
  );

  return (
    <View>
      <PressableField
        isOptional
        icon="calendar-outline"
        label={t('followUp.next')}
        placeholder={t('followUp.nextPlaceholder')}
        value={value === null ? null : `${formatWeekdayDate(value)} ${formatTime(value)}`}
        action={value === null ? null : clearButton}
        hint={hint}
        onPress={openPicker}
      />
      <View style={styles.choices}>
        {QUICK_CHOICES.map(({ labelKey, dayCount }) => {
          const nextAt = getDefaultNextAt(today.startAt, dayCount);
          return (
            <Chip
              key={labelKey}
              label={t(labelKey)}
              isSelected={value === nextAt}
              onPress={() => onChange(value === nextAt ? null : nextAt)}
            />
          );
        })}
      </View>
      {isPickerOpen ? (
        <ProjectDateTimePicker
          mode="datetime"
          value={value ?? getDefaultNextAt(today.startAt, 1)}
          minimumAt={now}
          onConfirm={confirmPicker}
          onCancel={() => setIsPickerOpen(false)}
        />
      ) : null}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5, marginTop: spacing.sm },
});
