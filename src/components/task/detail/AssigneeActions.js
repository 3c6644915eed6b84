// An assignee's buttons on Task detail. Check in is the main action while it is due.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCheckInState } from '../../../hooks/checkIn/useCheckInState.js';
import Button from '../../ui/Button.js';
import ButtonRow from '../../ui/ButtonRow.js';

export default function AssigneeActions({ task }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const { isDue, hasEnded } = useCheckInState(task);

  return (
    <ButtonRow>
      <Button
        variant={isDue ? 'outline' : 'accent'}
        icon="add"
        label={t('detail.addLead')}
        onPress={() => navigation.navigate('AddLead', { sourceTaskId: task.id })}
      />
      {task.mode === 'checkin' && !hasEnded ? (
        <Button
          variant={isDue ? 'accent' : 'outline'}
          icon="camera-outline"
          label={t('checkIn:action')}
          onPress={() => navigation.navigate('CheckIn', { taskId: task.id })}
        />
      ) : null}
    </ButtonRow>
  );
}
