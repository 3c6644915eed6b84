// Says that the team already works on the typed company. A branch can share its name, so the form
// can still be saved.

import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext.js';
import { useDuplicateCompany } from '../../../hooks/task/useDuplicateCompany.js';
import Banner from '../../ui/Banner.js';

export default function DuplicateCompanyNotice({ taskId, control }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const { userId } = useSession();
  const task = useDuplicateCompany(useWatch({ control, name: 'companyName' }), taskId);

  if (task === null) return null;
  const isOwn = task.createdBy === userId;
  return (
    <Banner
      tone="warning"
      icon="business-outline"
      message={t(isOwn ? 'majorAccount.ownDuplicate' : 'majorAccount.teamDuplicate', {
        companyName: task.title,
        ownerName: task.assigneeNames[0],
      })}
      onPress={isOwn ? () => navigation.push('TaskDetail', { taskId: task.id }) : undefined}
    />
  );
}
