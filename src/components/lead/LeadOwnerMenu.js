// The owner's "more" button, its menu, and the sheets that the menu opens.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canDeleteLead } from '../../../domain/lead/leadChange.js';
import { ERP_STATUSES } from '../../../domain/lead/leadStatus.js';
import { useLeadActions } from '../../hooks/lead/useLeadActions.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Button from '../ui/Button.js';
import ConfirmSheet from '../ui/ConfirmSheet.js';
import IconButton from '../ui/IconButton.js';
import MenuSheet from '../ui/MenuSheet.js';
import Sheet from '../ui/Sheet.js';

function listStatusItems(t, status, { setFieldStatus, confirmLost }) {
  const contactedItem = {
    label: t('menu.markContacted'),
    icon: 'checkmark-outline',
    onPress: () => setFieldStatus('contacted'),
  };
  const lostItem = {
    label: t('menu.markLost'),
    caption: t('menu.markLostCaption'),
    icon: 'close-circle-outline',
    // Reopening does not restore a status that the ERP reported.
    onPress: ERP_STATUSES.includes(status) ? confirmLost : () => setFieldStatus('lost'),
  };
  const reopenItem = {
    label: t('menu.reopen'),
    caption: t('menu.reopenCaption'),
    icon: 'refresh-outline',
    onPress: () => setFieldStatus('contacted'),
  };
  if (status === 'lost') return [reopenItem];
  return status === 'new' ? [contactedItem, lostItem] : [lostItem];
}

export default function LeadOwnerMenu({ lead }) {
  const { t } = useTranslation('lead');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const { statusChange, deletion } = useLeadActions(lead, { onDeleted: navigation.goBack });
  const isDeletable = canDeleteLead(lead);

  function closeSheet() {
    setOpenSheet(null);
    deletion.clearError();
  }

  function markLost() {
    closeSheet();
    statusChange.run('lost');
  }

  const items = [
    {
      label: t('menu.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditLead', { leadId: lead.id }),
    },
    ...listStatusItems(t, lead.status, {
      setFieldStatus: statusChange.run,
      confirmLost: () => setOpenSheet('lost'),
    }),
    {
      label: t('menu.delete'),
      caption: isDeletable
        ? null
        : t(lead.importedAt ? 'menu.importedNotDeletable' : 'menu.notDeletable'),
      icon: 'trash-outline',
      isDanger: true,
      isDisabled: !isDeletable,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('detail.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={lead.name}
        items={items}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDanger
        isOpen={openSheet === 'lost'}
        title={t('leadChange:lost.title', { name: lead.name })}
        message={t('menu.markLostMessage', { status: t(`common:leadStatus.${lead.status}`) })}
        confirmLabel={t('menu.markLost')}
        onConfirm={markLost}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDanger
        isOpen={openSheet === 'delete' && isDeletable}
        title={t('menu.deleteTitle', { name: lead.name })}
        message={t('menu.deleteMessage')}
        confirmLabel={t('menu.confirmDelete')}
        isBusy={deletion.isBusy}
        error={getErrorMessage(t, deletion.error)}
        onConfirm={deletion.run}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={statusChange.error !== null}
        title={t('menu.statusNotChanged')}
        message={getErrorMessage(t, statusChange.error)}
        footer={
          <Button variant="outline" label={t('ui:close')} onPress={statusChange.clearError} />
        }
        onClose={statusChange.clearError}
      />
    </>
  );
}
