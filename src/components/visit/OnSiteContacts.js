// What the ERP reported for reaching people: the customer's newer phone, and their consultant.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPhone } from '../../../domain/phone.js';
import { useCallLead } from '../../hooks/reminder/useCallLead.js';
import { useCallMember } from '../../hooks/team/useCallMember.js';
import { joinCaption } from '../../utils/joinCaption.js';
import Card from '../ui/Card.js';
import ErrorText from '../ui/ErrorText.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';

function NewPhoneRow({ lead }) {
  const { t } = useTranslation('visit');
  const callLead = useCallLead();

  return (
    <Row
      title={formatPhone(lead.erpPhone)}
      caption={t('contacts.newPhone')}
      hasDivider={Boolean(lead.consultant)}
      action={
        <IconButton
          icon="call-outline"
          label={t('contacts.callNewPhone')}
          onPress={() => callLead({ ...lead, phone: lead.erpPhone })}
        />
      }
    />
  );
}

function ConsultantRow({ consultant }) {
  const { t } = useTranslation('visit');
  const { callMember, errorMessage } = useCallMember();
  const { name, phone } = consultant;
  const callButton = (
    <IconButton
      icon="call-outline"
      label={t('reminder:due.call', { name })}
      onPress={() => callMember(consultant)}
    />
  );

  return (
    <Row
      title={name}
      caption={joinCaption([t('contacts.consultant'), phone && formatPhone(phone)])}
      footnote={<ErrorText message={errorMessage} />}
      hasDivider={false}
      action={phone ? callButton : null}
    />
  );
}

export default function OnSiteContacts({ lead }) {
  const hasNewPhone = Boolean(lead.erpPhone) && lead.erpPhone !== lead.phone;
  if (!hasNewPhone && !lead.consultant) return null;

  return (
    <Card style={styles.card}>
      {hasNewPhone ? <NewPhoneRow lead={lead} /> : null}
      {lead.consultant ? <ConsultantRow consultant={lead.consultant} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
