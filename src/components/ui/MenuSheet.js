// A sheet of actions. `items` is `[{ label, icon, caption, isDanger, isDisabled, onPress }]`.

import IconCircle from './IconCircle.js';
import Row from './Row.js';
import Sheet from './Sheet.js';

/** Choosing an item calls `onClose` first, so the item's `onPress` can open another sheet. */
export default function MenuSheet({ items, onClose, ...sheetProps }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {items.map((item, index) => (
        <Row
          key={item.label}
          leading={
            <IconCircle
              icon={item.icon}
              tone={item.isDanger ? 'danger' : 'neutral'}
              color={item.isDanger ? 'danger' : 'textPrimary'}
            />
          }
          title={item.label}
          caption={item.caption}
          hasDivider={index < items.length - 1}
          isDisabled={item.isDisabled}
          onPress={() => selectItem(item)}
        />
      ))}
    </Sheet>
  );
}
