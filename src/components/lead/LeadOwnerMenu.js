// The owner's "more" button, its menu, and the sheets that the menu opens.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeletionDenial, getPhoneCorrectionDenial } from '../../../domain/lead/leadChange.js';
import { useLeadActions } from '../../hooks/lead/useLeadActions.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';
import MenuSheet from '../ui/MenuSheet.js';
import Sheet from '../ui/Sheet.js';
import DeleteLeadSheet from './DeleteLeadSheet.js';
import HandoverSheet from './handover/HandoverSheet.js';
import LostReasonSheet from './LostReasonSheet.js';

function listStatusItems(t, status, { setFieldStatus, askLostReason }) {
  const contactedItem = {
    label: t('menu.markContacted'),
    icon: 'checkmark-outline',
    onPress: () => setFieldStatus('contacted'),
  };
  const lostItem = {
    label: t('menu.markLost'),
    caption: t('menu.markLostCaption'),
    icon: 'close-circle-outline',
    onPress: askLostReason,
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
  const deletionDenial = getDeletionDenial(lead);
  const correctionDenial = getPhoneCorrectionDenial(lead);

  function closeSheet() {
    setOpenSheet(null);
    deletion.clearError();
  }

  const items = [
    {
      label: t('menu.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditLead', { leadId: lead.id }),
    },
    {
      label: t('leadChange:phone.action'),
      caption: correctionDenial && t(`leadChange:phone.denials.${correctionDenial}`),
      icon: 'keypad-outline',
      isDisabled: correctionDenial !== null,
      onPress: () => navigation.navigate('CorrectPhone', { leadId: lead.id }),
    },
    {
      label: t('leadChange:handover.action'),
      icon: 'swap-horizontal-outline',
      onPress: () => setOpenSheet('handover'),
    },
    ...listStatusItems(t, lead.status, {
      setFieldStatus: statusChange.run,
      askLostReason: () => setOpenSheet('lost'),
    }),
    {
      label: t('menu.delete'),
      caption: deletionDenial && t(`leadChange:deletion.denials.${deletionDenial}`),
      icon: 'trash-outline',
      isDanger: true,
      isDisabled: deletionDenial !== null,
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
      <LostReasonSheet
        isOpen={openSheet === 'lost'}
        lead={lead}
        onSelect={(lostReason) => statusChange.run('lost', lostReason)}
        onClose={closeSheet}
      />
      {openSheet === 'handover' ? (
        <HandoverSheet leads={[lead]} onSaved={closeSheet} onClose={closeSheet} />
      ) : null}
      {openSheet === 'delete' && deletionDenial === null ? (
        <DeleteLeadSheet lead={lead} deletion={deletion} onClose={closeSheet} />
      ) : null}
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
