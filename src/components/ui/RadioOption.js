// One pressable choice of a radio group, with a selection haptic.

import { useDevice } from '../../context/DeviceContext.js';
import Touchable from './Touchable.js';

export default function RadioOption({ isChecked, onSelect, ...touchableProps }) {
  const { haptics } = useDevice();

  function handlePress() {
    haptics.playSelection();
    onSelect();
  }

  return (
    <Touchable role="radio" aria-checked={isChecked} onPress={handlePress} {...touchableProps} />
  );
}
