import { View } from 'react-native';
import MenuRow from '../controls/MenuRow';
import Sheet from './Sheet';

/** A sheet of `items` (MenuRow props) that closes when one is chosen. */
const MenuSheet = ({
  visible, title, items, onClose,
}) => (
  <Sheet visible={visible} title={title} onClose={onClose}>
    <View>
      {items.map(({ onPress, ...item }) => (
        <MenuRow
          key={item.label}
          {...item}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </View>
  </Sheet>
);

export default MenuSheet;
