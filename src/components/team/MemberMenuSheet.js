// What a manager can do for one member. It is open while mounted.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../../domain/phone.js';
import MenuSheet from '../ui/MenuSheet.js';

export default function MemberMenuSheet({ member, onCall, onRemove, onClose }) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();

  const items = [
    {
      label: t('common:actions.call'),
      icon: 'call-outline',
      caption: formatPhone(member.phone),
      onPress: onCall,
    },
    {
      label: t('members.route'),
      icon: 'navigate-outline',
      onPress: () =>
        navigation.navigate('RouteReplay', { userId: member.id, userName: member.displayName }),
    },
    {
      label: t('members.leads'),
      icon: 'people-outline',
      onPress: () => navigation.popTo('Tabs', { screen: 'Leads', params: { ownerId: member.id } }),
    },
    {
      label: t('members.remove'),
      icon: 'person-remove-outline',
      isDanger: true,
      onPress: onRemove,
    },
  ];

  return <MenuSheet isOpen title={member.label} items={items} onClose={onClose} />;
}
