// A sheet of actions. `items` is `[{ label, icon, caption, isDanger, isDisabled, onPress }]`. An
// item whose label can repeat also has a `key`.

import AppText from './AppText.js';
import Icon from './Icon.js';
import IconCircle from './IconCircle.js';
import Row from './Row.js';
import Sheet from './Sheet.js';

// A disabled item is not faded, because its caption gives the reason and must stay readable.
function MenuItem({ item: { label, icon, caption, isDanger, isDisabled = false }, ...rowProps }) {
  const color = isDisabled ? 'textSecondary' : 'textPrimary';
  const iconProps = isDanger && !isDisabled ? { tone: 'danger' } : { color };

  return (
    <Row
      leading={<IconCircle icon={icon} {...iconProps} />}
      title={
        <AppText variant="rowTitle" color={color}>
          {label}
        </AppText>
      }
      caption={caption}
      trailing={isDisabled ? <Icon name="lock-closed-outline" size={16} color={color} /> : null}
      disabled={isDisabled}
      {...rowProps}
    />
  );
}

/** Choosing an item calls `onClose` first, so the item's `onPress` can open another sheet. */
export default function MenuSheet({ items, onClose, ...sheetProps }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {items.map((item, index) => (
        <MenuItem
          key={item.key ?? item.label}
          item={item}
          hasDivider={index < items.length - 1}
          onPress={() => selectItem(item)}
        />
      ))}
    </Sheet>
  );
}
