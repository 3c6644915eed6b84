// Call and Add follow-up on an open major account.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toMajorAccountSubject } from '../../../../domain/task/majorAccountFollowUp.js';
import { useCallLead } from '../../../hooks/reminder/useCallLead.js';
import { useMajorAccountPhone } from '../../../hooks/task/useMajorAccountPhone.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import FollowUpSheet from '../../lead/FollowUpSheet.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import ButtonRow from '../../ui/ButtonRow.js';

export default function MajorAccountActions({ task }) {
  const { t } = useTranslation('task');
  const styles = useStyles(createStyles);
  const [isFollowUpOpen, setIsFollowUpOpen] = useState(false);
  const callLead = useCallLead();
  const phone = useMajorAccountPhone(task.id);
  const subject = toMajorAccountSubject(task);

  return (
    <View style={styles.actions}>
      <ButtonRow>
        <Button
          variant="outline"
          size="small"
          icon="call-outline"
          label={t('common:actions.call')}
          isDisabled={!phone}
          onPress={() => callLead({ ...subject, phone })}
        />
        <Button
          variant="outline"
          size="small"
          icon="chatbubble-outline"
          label={t('lead:addFollowUp')}
          onPress={() => setIsFollowUpOpen(true)}
        />
      </ButtonRow>
      {phone === null ? <AppText variant="caption">{t('majorAccount.noPhone')}</AppText> : null}
      <FollowUpSheet
        subject={subject}
        isOpen={isFollowUpOpen}
        onClose={() => setIsFollowUpOpen(false)}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
