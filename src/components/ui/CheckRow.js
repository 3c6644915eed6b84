// A Row that is checked or not. `role` is `checkbox` or `radio`.

import { useDevice } from '../../context/DeviceContext.js';
import CheckMark from './CheckMark.js';
import Row from './Row.js';

export default function CheckRow({ role = 'checkbox', isChecked, onChange, ...rowProps }) {
  const { haptics } = useDevice();

  function handlePress() {
    haptics.playSelection();
    onChange(!isChecked);
  }

  return (
    <Row
      role={role}
      aria-checked={isChecked}
      onPress={handlePress}
      trailing={<CheckMark isChecked={isChecked} isRound={role === 'radio'} />}
      {...rowProps}
    />
  );
}
